import { type ComponentRef, useEffect, useRef } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";

import type { LocaleSettings } from "../src/core/platform/LocaleSettings";
import type { TimePicker } from "../src/core/platform/TimePicker";

const ROW_HEIGHT = 40;
/** By distance from the selected row. */
const ROW_STYLES = [
  { fontSize: 30, opacity: 1 },
  { fontSize: 24, opacity: 0.55 },
  { fontSize: 20, opacity: 0.25 },
];
const COLORS = {
  light: { text: "#1A1830", selection: "#E4E1F0" },
  dark: { text: "#F2F0FA", selection: "#28263D" },
};

function listNumbers(count: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    String(index).padStart(2, "0"),
  );
}

const HOURS_24 = listNumbers(24);
const HOURS_12 = listNumbers(12).map((hour) => String(Number(hour) || 12));
const MINUTES = listNumbers(60);
const PERIODS = ["AM", "PM"];

interface WheelColumnProps {
  name: string;
  options: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  color: string;
}

function WheelColumn({
  name,
  options,
  selectedIndex,
  onSelect,
  color,
}: WheelColumnProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolledIndexRef = useRef(0);

  useEffect(() => {
    if (scrolledIndexRef.current !== selectedIndex) {
      scrolledIndexRef.current = selectedIndex;
      scrollViewRef.current?.scrollTo({
        y: selectedIndex * ROW_HEIGHT,
        animated: false,
      });
    }
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      style={styles.column}
      pagingEnabled
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        const index = Math.round(nativeEvent.contentOffset.y / ROW_HEIGHT);
        // A hidden screen has no layout and reports offset 0.
        const isVisible = nativeEvent.layoutMeasurement.height > 0;
        if (
          isVisible &&
          index !== scrolledIndexRef.current &&
          index in options
        ) {
          scrolledIndexRef.current = index;
          onSelect(index);
        }
      }}
    >
      <View style={styles.row} />
      <View style={styles.row} />
      {options.map((option, index) => (
        <Pressable
          key={option}
          role="option"
          aria-label={`${name} ${option}`}
          aria-selected={index === selectedIndex}
          style={styles.row}
          onPress={() => onSelect(index)}
        >
          <Text
            style={[
              styles.text,
              ROW_STYLES[Math.min(Math.abs(index - selectedIndex), 2)],
              { color },
            ]}
          >
            {option}
          </Text>
        </Pressable>
      ))}
      <View style={styles.row} />
      <View style={styles.row} />
    </ScrollView>
  );
}

/** Stands in for the iOS time wheel. Its options have names such as "Minute 05". */
export function createTimeWheel(localeSettings: LocaleSettings): TimePicker {
  return function TimeWheel({
    hour,
    minute,
    onChange,
    colorScheme,
    accessibilityLabel,
  }) {
    const colors = COLORS[colorScheme];
    const hours = localeSettings.uses24HourClock() ? HOURS_24 : HOURS_12;
    const hourIndex = hour % hours.length;
    return (
      <View role="group" aria-label={accessibilityLabel} style={styles.wheel}>
        <View
          style={[styles.selection, { backgroundColor: colors.selection }]}
        />
        <WheelColumn
          name="Hour"
          options={hours}
          selectedIndex={hourIndex}
          onSelect={(index) =>
            onChange({ hour: hour - hourIndex + index, minute })
          }
          color={colors.text}
        />
        <WheelColumn
          name="Minute"
          options={MINUTES}
          selectedIndex={minute}
          onSelect={(index) => onChange({ hour, minute: index })}
          color={colors.text}
        />
        {hours === HOURS_12 && (
          <WheelColumn
            name="Period"
            options={PERIODS}
            selectedIndex={Math.floor(hour / 12)}
            onSelect={(index) =>
              onChange({ hour: index * 12 + hourIndex, minute })
            }
            color={colors.text}
          />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  wheel: {
    alignSelf: "stretch",
    flexDirection: "row",
    justifyContent: "center",
    height: 5 * ROW_HEIGHT,
  },
  selection: {
    position: "absolute",
    top: 2 * ROW_HEIGHT - 4,
    left: 0,
    right: 0,
    height: ROW_HEIGHT + 8,
    borderRadius: 16,
  },
  column: { flexGrow: 0, width: 76 },
  row: { height: ROW_HEIGHT, alignItems: "center", justifyContent: "center" },
  text: { fontFamily: "Outfit-Regular" },
});
