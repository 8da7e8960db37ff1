import type { ComponentType, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

/** Everything that the app needs from the device. The entry point passes it to `<App>`. */
export interface Services {
	appearance: AppearanceService;
	appInfo: AppInfo;
	appState: AppStateService;
	camera: CameraService;
	cipher: CipherService;
	clock: ClockService;
	datePicker: DatePickerService;
	display: DisplayService;
	documentPicker: DocumentPickerService;
	files: FileService;
	haptics: HapticsService;
	keychain: KeychainService;
	localAuthentication: LocalAuthenticationService;
	locale: LocaleService;
	network: NetworkService;
	photoPicker: PhotoPickerService;
	preferences: PreferencesService;
	random: RandomService;
	screenCapture: ScreenCaptureService;
	sharing: SharingService;
}

export type Unsubscribe = () => void;

export type ThemePreference = "system" | "light" | "dark";

/** What the system draws for the app. */
export interface AppearanceService {
	/** Applies to keyboards, date pickers and other system views. */
	setTheme(theme: ThemePreference): void;
	/** The root view shows during screen transitions and keyboard animations. */
	setRootBackgroundColor(color: string): void;
	/** The splash screen stays until this is called. */
	hideSplashScreen(): void;
}

export interface AppInfo {
	/** Base URL of the server, without a trailing slash. */
	apiUrl: string;
	version: string;
	/** Model name for the list of signed-in devices, such as "iPhone 15". */
	deviceName: string;
}

/** `inactive` is iOS only: the app switcher or a system prompt covers the app. */
export type AppStatus = "active" | "inactive" | "background";

export interface AppStateService {
	getStatus(): AppStatus;
	subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface ClockService {
	/** Milliseconds since the epoch. The user can set this clock. */
	getWallTimeMs(): number;
	/** Milliseconds since an arbitrary origin in this process. Excludes device sleep. */
	getMonotonicTimeMs(): number;
}

interface LocaleService {
	/** BCP 47 tags, most preferred first. */
	getLanguageTags(): string[];
}

export interface NetworkService {
	/** False only when the device reports no connection; true does not imply a reachable server. */
	isConnected(): boolean;
	subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** Unencrypted and synchronous: no secrets and no personal data. */
export interface PreferencesService {
	getItem(key: string): string | null;
	setItem(key: string, value: string): void;
	removeItem(key: string): void;
}

/** Keys match `[A-Za-z0-9._-]+`, values are under 2 KB. A new installation starts empty. */
export interface KeychainService {
	/** Resolves null for a missing key. Rejects while the device is locked. */
	getItem(key: string): Promise<string | null>;
	setItem(key: string, value: string): Promise<void>;
	removeItem(key: string): Promise<void>;
}

export interface RandomService {
	/** Cryptographically secure; `byteCount` is at most 1024. */
	getBytes(byteCount: number): Promise<Uint8Array>;
	createUuid(): string;
}

/** AES-256-GCM with a 32-byte `key`. `sealed` is nonce (12 bytes), ciphertext, tag (16 bytes). */
export interface CipherService {
	encrypt(key: Uint8Array, plaintext: Uint8Array): Promise<Uint8Array>;
	/** Rejects when `key` is wrong or `sealed` is truncated or altered. */
	decrypt(key: Uint8Array, sealed: Uint8Array): Promise<Uint8Array>;
}

/** Private files that the system never purges. Calls take effect in call order. */
export interface FileService {
	/** Resolves null for a missing file. */
	read(name: string): Promise<Uint8Array | null>;
	/** An interrupted write leaves either the previous content or `bytes`. */
	write(name: string, bytes: Uint8Array): Promise<void>;
	/** Succeeds for a missing file. */
	remove(name: string): Promise<void>;
	listNames(): Promise<string[]>;
}

export interface LocalAuthenticationService {
	/** True when the device has a passcode, PIN or pattern, with or without biometrics. */
	hasPasscode(): Promise<boolean>;
	/** Resolves false on failure or cancellation. Concurrent calls share one prompt. */
	authenticate(promptMessage: string): Promise<boolean>;
}

/** Capture stays blocked while any `key` is held. Neither call rejects. */
export interface ScreenCaptureService {
	/** Await it before rendering protected content. Each screen uses its own `key`. */
	block(key: string): Promise<void>;
	unblock(key: string): Promise<void>;
}

export interface DisplayService {
	/**
	 * Sets full brightness and keeps the screen awake until the returned function is called.
	 * The user's brightness is restored whenever the app is not active.
	 */
	requestFullBrightness(): () => void;
	/** Keeps the screen awake until the returned function is called. One caller at a time. */
	requestKeepAwake(): () => void;
}

export type HapticEffect = "tap" | "selection" | "heavyImpact" | "success" | "warning" | "error";

export interface HapticsService {
	play(effect: HapticEffect): void;
}

export type CameraPermission = "granted" | "denied" | "undetermined";

export interface ScannerViewProps {
	isTorchOn: boolean;
	/** Called for every frame that contains a QR code, so one code repeats. */
	onScan(text: string): void;
	/** Called when the camera fails to start. */
	onError?(): void;
	style?: StyleProp<ViewStyle>;
}

export interface PortraitViewHandle {
	/** Resolves the centre square of the current frame as a photo (see `PhotoResult`). */
	capturePhoto(): Promise<Uint8Array>;
}

export interface PortraitViewProps {
	ref: Ref<PortraitViewHandle>;
	/** Called when `capturePhoto` becomes available. */
	onReady?(): void;
	/** Called when the camera fails to start. */
	onError?(): void;
	style?: StyleProp<ViewStyle>;
}

/** Both views need the permission, and hold the camera while mounted: unmount them on blur. */
export interface CameraService {
	getPermission(): Promise<CameraPermission>;
	requestPermission(): Promise<CameraPermission>;
	openSystemSettings(): Promise<void>;
	/** Back camera that reads QR codes. */
	ScannerView: ComponentType<ScannerViewProps>;
	/** Front camera. Give it a square `style`, so that it shows what it captures. */
	PortraitView: ComponentType<PortraitViewProps>;
}

export const PHOTO_SIZE_PX = 600;

export type PhotoSource = "camera" | "gallery";

/** `bytes` is a centre-cropped JPEG of `PHOTO_SIZE_PX` squared, under 1 MB. */
export type PhotoResult =
	| { status: "picked"; bytes: Uint8Array }
	| { status: "cancelled" }
	| { status: "permissionDenied" };

export interface PhotoPickerService {
	/** Opens the system camera or gallery. Rejects when the image cannot be decoded. */
	pickPhoto(source: PhotoSource): Promise<PhotoResult>;
	/** The photo from a `pickPhoto` during which Android restarted the app, else null. */
	getPendingPhoto(): Promise<Uint8Array | null>;
}

/** Dates are `YYYY-MM-DD`. */
export interface DatePickerDialogProps {
	title: string;
	confirmLabel: string;
	cancelLabel: string;
	initialDate: string;
	minimumDate?: string;
	maximumDate?: string;
	onConfirm(date: string): void;
	onCancel(): void;
}

export interface DatePickerService {
	/** Open while mounted: unmount it in `onConfirm` and `onCancel`. */
	Dialog: ComponentType<DatePickerDialogProps>;
}

interface DocumentOptions {
	mimeTypes: string[];
	/** A larger file is reported as `tooLarge` without being read. */
	maxBytes: number;
}

type DocumentResult =
	| { status: "picked"; name: string; bytes: Uint8Array }
	| { status: "tooLarge"; name: string }
	| { status: "cancelled" };

export interface DocumentPickerService {
	pickDocument(options: DocumentOptions): Promise<DocumentResult>;
}

export interface SharedFile {
	name: string;
	mimeType: string;
	bytes: Uint8Array;
}

export interface SharingService {
	shareText(text: string): Promise<void>;
	/** Opens the share sheet on a temporary file, which is deleted afterwards. */
	shareFile(file: SharedFile): Promise<void>;
}
