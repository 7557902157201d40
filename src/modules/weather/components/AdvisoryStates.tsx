import { useTranslation } from "react-i18next";

import { Card } from "../../../shared/components/Card";
import { Skeleton } from "../../../shared/components/Skeleton";
import { StateView } from "../../../shared/components/StateView";

export function CardSkeleton({ height }: { height: number }) {
  return (
    <Card>
      <Skeleton width="55%" height={20} />
      <Skeleton height={height} />
      <Skeleton width="80%" />
    </Card>
  );
}

export function PendingWeatherView() {
  const { t } = useTranslation();
  return (
    <StateView
      icon="partly-sunny"
      tone="info"
      title={t("weather.states.pendingTitle")}
      message={t("weather.states.pendingMessage")}
    />
  );
}

interface ExpiredWeatherViewProps {
  updateTime: string;
  isLoading: boolean;
  onRetry: () => void;
}

export function ExpiredWeatherView({ updateTime, isLoading, onRetry }: ExpiredWeatherViewProps) {
  const { t } = useTranslation();
  return (
    <StateView
      icon="mci:weather-cloudy-clock"
      tone="warning"
      title={t("weather.states.expiredTitle")}
      message={t("weather.states.expiredMessage", { time: updateTime })}
      action={{ label: t("common.retry"), icon: "refresh", isLoading, onPress: onRetry }}
    />
  );
}
