import type { StaticScreenProps } from "@react-navigation/native";
import { NewPasswordFlow } from "./NewPasswordFlow";
import { useSignIn } from "./useSignIn";

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { signIn } = useSignIn();
  return <NewPasswordFlow variant="forgotPassword" email={route.params.email} onSubmit={signIn} />;
}
