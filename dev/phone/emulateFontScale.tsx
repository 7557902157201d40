import { createContext, useContext, type ReactNode, type Ref } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

// Nested text inherits the scale of its parent, as it does on a phone.
const InheritedScaleContext = createContext<number | null>(null);

function scaleComponent(component: unknown, fontScale: number): void {
  const forwardRefComponent = component as ForwardRefComponent;
  const { render } = forwardRefComponent;

  forwardRefComponent.render = function ScaledText(props, ref) {
    const inheritedScale = useContext(InheritedScaleContext) ?? fontScale;
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const scale = maxScale ? Math.min(fontScale, maxScale) : inheritedScale;
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return (
      <InheritedScaleContext value={scale}>
        {render({ ...props, style: [props.style, scaledStyle] }, ref)}
      </InheritedScaleContext>
    );
  };
}

/** Stands in for the phone's text size setting, which react-native-web ignores. */
export function emulateFontScale(fontScale: number): void {
  scaleComponent(Text, fontScale);
  scaleComponent(TextInput, fontScale);

  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
}
