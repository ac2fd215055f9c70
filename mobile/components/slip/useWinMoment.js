import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import {
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withSequence,
    withSpring,
    withTiming,
} from "react-native-reanimated";
import { springs } from "@/assets/themes/theme";
import { haptics } from "@/utils/haptics";

/** When `won` turns true in front of the user: a `glow` that fades, a `pop` for the tick, and a haptic. */
export function useWinMoment(won) {
    const navigation = useNavigation();
    const wasWon = useRef(won);
    const opacity = useSharedValue(0);
    const scale = useSharedValue(1);

    useEffect(() => {
        if (won && !wasWon.current && navigation.isFocused()) {
            haptics.success();
            opacity.set(
                withSequence(withTiming(1, { duration: 160 }), withDelay(900, withTiming(0, { duration: 900 }))),
            );
            scale.set(withSequence(withTiming(1.6, { duration: 160 }), withSpring(1, springs.snappy)));
        }
        wasWon.current = won;
    }, [won, navigation, opacity, scale]);

    return {
        glow: useAnimatedStyle(() => ({ opacity: opacity.get() })),
        pop: useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] })),
    };
}
