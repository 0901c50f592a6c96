import { Choice, Section, Toggle } from "./controls";

export default function SensorControls({ app }) {
  const { depthPose, headMotion } = app.adapters;

  return (
    <>
      <Section title="Earbud sensor">
        <Toggle label="Disconnected" onChange={(isOn) => headMotion.setConnected(!isOn)} />
        <Toggle
          label="Left earbud"
          onChange={(isOn) => headMotion.setEarbudSide(isOn ? "left" : "right")}
        />
        <Choice
          options={{
            Supported: "available",
            Unsupported: "unsupported",
            "Motion denied": "motionDenied",
          }}
          onChange={headMotion.setStatus}
        />
      </Section>
      <Section title="Camera">
        <Choice
          options={{
            Ask: "cameraPrompt",
            Allowed: "available",
            Denied: "cameraDenied",
            Missing: "noCamera",
          }}
          onChange={depthPose.setStatus}
        />
        <Choice
          options={{ Starts: null, Busy: "cameraBusy", "Model fails": "modelFailed" }}
          onChange={depthPose.setStartError}
        />
        <Choice
          options={{
            Face: null,
            "No face": "noFace",
            Dark: "tooDark",
            Near: "tooClose",
            Far: "tooFar",
          }}
          onChange={depthPose.setHint}
        />
        <Toggle label="Lean 10 cm" onChange={(isOn) => depthPose.setLeanM(isOn ? 0.1 : 0)} />
        <Toggle label="Hide shoulders" onChange={(isOn) => depthPose.setShouldersVisible(!isOn)} />
        <Toggle label="Drop shoulders" onChange={depthPose.setShouldersDropped} />
      </Section>
    </>
  );
}
