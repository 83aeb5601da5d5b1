import { useTranslation } from "react-i18next";
import { Banner, type BannerProps } from "../../components/feedback/Banner";
import { useOpenPolicy } from "../../hooks/useOpenPolicy";
import type { SignOutNotice } from "../../services/session/AccountController";

const NOTICE_STYLES: Record<SignOutNotice, Pick<BannerProps, "tone" | "icon">> = {
  banned: { tone: "danger", icon: "account-cancel-outline" },
  deleted: { tone: "neutral", icon: "account-remove-outline" },
  underage: { tone: "warning", icon: "cake-variant-outline" },
  signUpExpired: { tone: "warning", icon: "timer-sand" },
};

export function SignOutNoticeBanner({ notice }: { notice: SignOutNotice }) {
  const { t } = useTranslation("account");
  const openPolicy = useOpenPolicy();
  const rulesAction = { label: t("notices.banned.action"), onPress: () => openPolicy("community") };
  return (
    <Banner
      {...NOTICE_STYLES[notice]}
      title={t(`notices.${notice}.title`)}
      message={t(`notices.${notice}.message`)}
      action={notice === "banned" ? rulesAction : undefined}
    />
  );
}
