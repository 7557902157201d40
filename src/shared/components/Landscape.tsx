import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

/** Fields at sunrise, along the bottom edge of the parent. `offset` points of it are cut off. */
export function Landscape({ offset = 0 }: { offset?: number }) {
  return (
    <View aria-hidden style={[styles.landscape, { bottom: -offset }]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 220">
        <Circle cx="306" cy="94" r="92" fill="#F0C35C" opacity="0.06" />
        <Circle cx="306" cy="94" r="64" fill="#F0C35C" opacity="0.1" />
        <Circle cx="306" cy="94" r="38" fill="#F0C35C" opacity="1" />
        <Path
          d="M0 112C40 108 70 92 104 94S170 112 204 100L236 84Q246 79 256 86C290 108 340 112 390 104V220H0Z"
          fill="#24714D"
        />
        <Path d="M-30 124Q-190 150 -470 220H900V124Z" fill="#3B8A59" />
        <Path d="M16 124Q-128 150 -374 220H900V124Z" fill="#1C6342" />
        <Path d="M62 124Q-66 150 -278 220H900V124Z" fill="#6BA862" />
        <Path d="M108 124Q-4 150 -182 220H900V124Z" fill="#2D7B50" />
        <Path d="M154 124Q58 150 -86 220H900V124Z" fill="#E2B752" />
        <Path d="M200 124Q120 150 10 220H900V124Z" fill="#1C6342" />
        <Path d="M246 124Q182 150 106 220H900V124Z" fill="#8DBA68" />
        <Path d="M292 124Q244 150 202 220H900V124Z" fill="#3B8A59" />
        <Path d="M338 124Q306 150 298 220H900V124Z" fill="#C9A548" />
        <Path d="M384 124Q368 150 394 220H900V124Z" fill="#1C6342" />
        <Path d="M430 124Q430 150 490 220H900V124Z" fill="#5A9D5E" />
        <Path d="M0 124H390" stroke="#0E3F2A" strokeWidth="2" />
        <Path
          d="M38 87C45.2 97.8 45.2 117.6 39 119.4V125H37V119.4C30.8 117.6 30.8 97.8 38 87Z"
          fill="#0A3121"
        />
        <Path
          d="M52 77C61.2 90.80 61.2 116.1 53 118.4V125H51V118.4C42.8 116.1 42.8 90.80 52 77Z"
          fill="#0A3121"
        />
        <Path
          d="M66 91C72.4 100.6 72.4 118.2 67 119.8V125H65V119.8C59.6 118.2 59.6 100.6 66 91Z"
          fill="#0A3121"
        />
        <Path
          d="M348 89C354.8 99.2 354.8 117.9 349 119.6V125H347V119.6C341.2 117.9 341.2 99.2 348 89Z"
          fill="#0A3121"
        />
        <Path
          d="M361 79C369.8 92.2 369.8 116.4 362 118.6V125H360V118.6C352.2 116.4 352.2 92.2 361 79Z"
          fill="#0A3121"
        />
        <Path
          d="M374 93C380 102 380 118.5 375 120V125H373V120C368 118.5 368 102 374 93Z"
          fill="#0A3121"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { position: "absolute", width: "100%", aspectRatio: 390 / 220, pointerEvents: "none" },
});
