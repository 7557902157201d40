import { useEffect, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { watchIdleTimeout } from "../../domain/session/watchIdleTimeout";
import { emitUserActivity } from "../../shared/utils/userActivity";

function observeTouch(): boolean {
  emitUserActivity();
  return false;
}

export function IdleTimeoutProvider({ children }: PropsWithChildren) {
  useEffect(() => watchIdleTimeout(), []);
  return (
    <View onStartShouldSetResponderCapture={observeTouch} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
