import { HStack, Image, ProgressView, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from "@expo/ui/swift-ui/modifiers";

/** The Pomodoro Live Activity. Like `MyDayLayout`, it can use only its parameters and `@expo/ui`. */
export default function TimerLayout(props, environment) {
  "widget";
  const { colors, durationMs, endMs } = props;
  // The stale date is the end of the interval, so iOS shows this state without waking the app.
  const status = environment.isStale ? "finished" : props.status;
  const isFinished = status === "finished";
  const timerInterval = { lower: new Date(endMs - durationMs), upper: new Date(endMs) };
  const symbols = { running: "timer", paused: "pause.fill", finished: "checkmark.circle.fill" };

  function renderSymbol(size) {
    return <Image systemName={symbols[status]} size={size} color={colors.accent} />;
  }

  function renderClock(size) {
    const hasHours = durationMs >= 3600000;
    const modifiers = [
      font({ size, weight: "heavy" }),
      monospacedDigit(),
      foregroundStyle(colors.accent),
      multilineTextAlignment("trailing"),
      // A running timer text takes all the width that it is offered.
      frame({ width: size * (hasHours ? 4.4 : 3.3), alignment: "trailing" }),
    ];
    if (status === "running") {
      return <Text timerInterval={timerInterval} countsDown modifiers={modifiers} />;
    }
    return <Text modifiers={modifiers}>{isFinished ? "0:00" : props.pausedClock}</Text>;
  }

  function renderLine(text, color, size, weight) {
    return (
      <Text modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1)]}>{text}</Text>
    );
  }

  function renderCard(modifiers) {
    const progressModifiers = [tint(colors.accent), labelsHidden()];
    return (
      <VStack spacing={12} modifiers={modifiers}>
        <HStack spacing={10}>
          {renderSymbol(24)}
          <VStack alignment="leading" spacing={2}>
            {renderLine(
              isFinished ? props.finishedHeading : props.heading,
              colors.text,
              16,
              "heavy",
            )}
            {renderLine(
              isFinished ? props.finishedDetail : props.detail,
              colors.muted,
              13,
              "medium",
            )}
          </VStack>
          <Spacer minLength={0} />
          {renderClock(28)}
        </HStack>
        {status === "running" ? (
          <ProgressView timerInterval={timerInterval} countsDown modifiers={progressModifiers} />
        ) : (
          <ProgressView value={props.pausedFraction} modifiers={progressModifiers} />
        )}
      </VStack>
    );
  }

  return {
    banner: renderCard([padding({ all: 16 }), activityBackgroundTint(colors.surface)]),
    compactLeading: renderSymbol(15),
    compactTrailing: renderClock(14),
    minimal: renderSymbol(15),
    expandedBottom: renderCard([padding({ horizontal: 8, bottom: 8 })]),
  };
}
