/** react-native-maps as plain views. Each has its component's name as its `testID`. */
import { useImperativeHandle, type Ref } from "react";
import { View, type ViewProps } from "react-native";

export const PROVIDER_GOOGLE = "google";
export const animateToRegion = jest.fn();

export const Marker = (props: ViewProps) => <View testID="Marker" {...props} />;
export const Overlay = (props: ViewProps) => <View testID="Overlay" {...props} />;
export const Polygon = (props: ViewProps) => <View testID="Polygon" {...props} />;
export const Polyline = (props: ViewProps) => <View testID="Polyline" {...props} />;

export default function MapView({ ref, ...props }: ViewProps & { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="MapView" {...props} />;
}
