import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { camera } from "./camera";

jest.mock("./encodePhoto", () => ({}));
jest.mock("expo-camera", () => {
	const { View } = require("react-native");
	return {
		Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
		CameraView: (props) => <View testID="camera" {...props} />,
	};
});

it("requests the permission although canAskAgain is false", async () => {
	Camera.getCameraPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: false });
	Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: "granted" });

	expect(await camera.requestPermission()).toBe("granted");
});

it("scans only QR codes, on the back camera, with the requested torch state", async () => {
	await render(<camera.ScannerView isTorchOn onScan={jest.fn()} />);

	expect(screen.getByTestId("camera").props).toMatchObject({
		facing: "back",
		enableTorch: true,
		barcodeScannerSettings: { barcodeTypes: ["qr"] },
	});
});

it("reports the text of a scanned code", async () => {
	const onScan = jest.fn();
	await render(<camera.ScannerView isTorchOn={false} onScan={onScan} />);

	await fireEvent(screen.getByTestId("camera"), "barcodeScanned", { data: "CM1.token" });

	expect(onScan).toHaveBeenCalledWith("CM1.token");
});
