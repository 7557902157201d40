interface SystemBannerProps {
  title: string;
  text: string;
  onPress: () => void;
}

/** A notification as the phone's system would show it. */
export function SystemBanner({ title, text, onPress }: SystemBannerProps) {
  return (
    <button className="system-banner" onClick={onPress}>
      <strong>{title}</strong>
      {text}
    </button>
  );
}
