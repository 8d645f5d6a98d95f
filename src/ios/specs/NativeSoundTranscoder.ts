import type { TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /**
   * Writes the audio file at the absolute `sourcePath` as 16-bit PCM, trimmed to
   * under 30 s, to Library/Sounds/`alertFileName`, which must end in ".caf".
   * A failure leaves no partial file.
   */
  transcodeFile(sourcePath: string, alertFileName: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DaydockSoundTranscoder");
