import type { ExpoConfig } from "expo/config";
import { CodeGenerator, withMainApplication } from "expo/config-plugins";

const LAUNCH_CODE = `    // After a redirect, the socket's handshake would send the token to the other host.
    com.facebook.react.modules.websocket.WebSocketModule.setCustomClientBuilder { builder ->
      builder.followRedirects(false)
    }`;

/** React Native's WebSocket follows redirects on Android, and JavaScript has no option for it. */
export default function withAndroidSocketRedirectsDisabled(config: ExpoConfig): ExpoConfig {
  return withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: LAUNCH_CODE,
      tag: "socket-redirects-disabled",
      anchor: /loadReactNative\(this\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });
}
