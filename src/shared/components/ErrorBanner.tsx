import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../utils/getErrorMessage";
import { Banner } from "./Banner";

/** Shows why an action failed, or nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (!error) return null;
  return <Banner tone="danger" icon="alert-circle" message={getErrorMessage(error, t)} />;
}
