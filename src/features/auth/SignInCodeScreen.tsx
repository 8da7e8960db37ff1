import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CodeEntry } from "@/components/account/CodeEntry";
import type { CodeDelivery } from "@/components/account/useCodeRequest";
import { ScrollScreen, StackHeader, Text } from "@/components/ui";
import { useSignIn } from "./hooks/useSignIn";

type SignInCodeScreenProps = StaticScreenProps<{ delivery: CodeDelivery }>;

export function SignInCodeScreen({ route }: SignInCodeScreenProps): ReactElement {
	const { t } = useTranslation();
	const signIn = useSignIn();
	const { delivery } = route.params;
	return (
		<ScrollScreen header={<StackHeader />}>
			<Text variant="title" role="heading">
				{t("auth.code.title")}
			</Text>
			<CodeEntry
				delivery={delivery}
				submitLabel={t("auth.signIn.submit")}
				submitCode={(code) => signIn({ email: delivery.email, code })}
			/>
		</ScrollScreen>
	);
}
