import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { disk, resetDisk } from "@/test/fileSystemMock";
import { photoPicker } from "./photoPicker";

jest.mock("expo-file-system", () => require("@/test/fileSystemMock"));
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
	getPendingResultAsync: jest.fn(),
	launchImageLibraryAsync: jest.fn(),
	requestCameraPermissionsAsync: jest.fn(),
}));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);
const PICKER_RESULT = { assets: [{ uri: "cache/picked.heic", width: 4000, height: 3000 }] };

function mockRenderedImage(width, height) {
	const saveAsync = jest.fn(async () => {
		disk.files.set("cache/output.jpg", JPEG_BYTES);
		return { uri: "cache/output.jpg" };
	});
	const context = {
		crop: jest.fn(),
		resize: jest.fn(),
		release: jest.fn(),
		renderAsync: jest.fn(async () => ({ width, height, saveAsync, release: jest.fn() })),
	};
	ImageManipulator.manipulate.mockReturnValue(context);
	return { ...context, saveAsync };
}

beforeEach(() => {
	resetDisk();
	disk.files.set("cache/picked.heic", Uint8Array.of(1));
	ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

it.each([
	[3000, 4000, { originX: 0, originY: 500, width: 3000, height: 3000 }],
	[801, 600, { originX: 100, originY: 0, width: 600, height: 600 }],
])("crops the centre of an image rendered at %i x %i", async (width, height, expectedCrop) => {
	const { crop } = mockRenderedImage(width, height);

	await photoPicker.pickPhoto("gallery");

	expect(crop).toHaveBeenCalledWith(expectedCrop);
});

it("returns a 600 x 600 JPEG", async () => {
	const { resize, saveAsync } = mockRenderedImage(3000, 4000);

	expect(await photoPicker.pickPhoto("gallery")).toEqual({ status: "picked", bytes: JPEG_BYTES });
	expect(resize).toHaveBeenCalledWith({ width: 600, height: 600 });
	expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

it("deletes the picked file and the output file", async () => {
	mockRenderedImage(3000, 4000);

	await photoPicker.pickPhoto("gallery");

	expect(disk.files.size).toBe(0);
});

it("deletes the picked file when decoding fails", async () => {
	mockRenderedImage(0, 0).renderAsync.mockRejectedValue(new Error("Corrupt image"));

	await expect(photoPicker.pickPhoto("gallery")).rejects.toThrow("Corrupt image");

	expect(disk.files.size).toBe(0);
});

it("reports a denied camera permission", async () => {
	ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

	expect(await photoPicker.pickPhoto("camera")).toEqual({ status: "permissionDenied" });
});

it("recovers the photo after Android restarted the activity", async () => {
	mockRenderedImage(3000, 4000);
	ImagePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

	expect(await photoPicker.getPendingPhoto()).toEqual(JPEG_BYTES);
});
