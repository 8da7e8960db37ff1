import { useMutation, useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { getApiUrl } from "./apiUrl";
import { fetchCards, fetchToken, type TokenVariant } from "./devApi";
import type { PreviewApi } from "./previewApi";

const VARIANTS: { variant: TokenVariant; label: string }[] = [
	{ variant: "current", label: "Current code" },
	{ variant: "old", label: "Old code" },
	{ variant: "forged", label: "Forged code" },
];

type ScanControlsProps = { getDevice(): PreviewApi; dismissResult(): void };

export function ScanControls({ getDevice, dismissResult }: ScanControlsProps): ReactElement {
	const cards = useQuery({ queryKey: ["cards"], queryFn: fetchCards });
	const [selectedCardId, setSelectedCardId] = useState<string>();
	const [pastedToken, setPastedToken] = useState("");
	const cardId = selectedCardId ?? cards.data?.[0]?.cardId;

	const scan = useMutation({
		async mutationFn(getToken: () => string | Promise<string>) {
			if (!getDevice().getState().isScanning) {
				throw new Error("Sign in as a verifier and open the Scan tab first.");
			}
			const token = await getToken();
			dismissResult();
			getDevice().emitScan(token);
		},
	});

	return (
		<section>
			<h2>Hold a code to the camera</h2>
			{cards.isError && <p role="alert">The dev API does not answer at {getApiUrl()}.</p>}
			<select
				aria-label="Person"
				value={cardId}
				onFocus={() => cards.refetch()}
				onChange={(event) => setSelectedCardId(event.target.value)}
			>
				{cards.data?.map((card) => (
					<option key={card.cardId} value={card.cardId}>
						{card.fullName} · {card.displayStatus} · {card.organisationName}
					</option>
				))}
			</select>
			<div className="row">
				{VARIANTS.map(({ variant, label }) => (
					<button
						key={variant}
						type="button"
						disabled={!cardId}
						onClick={() => cardId && scan.mutate(() => fetchToken(cardId, variant))}
					>
						{label}
					</button>
				))}
			</div>
			<div className="row">
				<input
					aria-label="Token"
					placeholder="Paste a token"
					value={pastedToken}
					onChange={(event) => setPastedToken(event.target.value)}
				/>
				<button type="button" onClick={() => scan.mutate(() => pastedToken.trim())}>
					Scan
				</button>
			</div>
			{scan.error && <p role="alert">{scan.error.message}</p>}
		</section>
	);
}
