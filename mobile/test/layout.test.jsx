import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions, ScrollView } from "react-native";
import { Chip, ChipRow } from "@/components/base";
import SlipHeading from "@/components/slip/SlipHeading";
import { renderScreen } from "./support/render";
import { sampleSlip } from "./support/slips";

describe("SlipHeading", () => {
    const defaultWindow = Dimensions.get("window");
    const setWindow = (fields) => act(() => Dimensions.set({ window: { ...defaultWindow, ...fields } }));
    afterEach(() => setWindow({}));

    test.each([
        { width: 390, fontScale: 1, expected: "potential" },
        { width: 320, fontScale: 1, expected: "Potential return" },
        { width: 390, fontScale: 1.4, expected: "Potential return" },
    ])("labels the return $expected at width $width and font scale $fontScale", async ({ expected, ...fields }) => {
        setWindow(fields);
        await renderScreen(() => <SlipHeading slip={sampleSlip()} />);
        expect(screen.getByText(expected)).toBeOnTheScreen();
    });
});

describe("ChipRow", () => {
    const ROW_WIDTH = 320;
    const CHIP_WIDTH = 100;
    const createRow = (selected) => (
        <ChipRow>
            <Chip label="Bet builder" selected={selected} />
        </ChipRow>
    );

    /** Renders one chip at `x` and returns the row's `scrollTo` mock. */
    function renderRow({ selected, x }) {
        render(createRow(selected));
        const row = screen.UNSAFE_getByType(ScrollView);
        const scrollTo = row.instance.scrollTo.mockClear();
        fireEvent(screen.getByRole("button"), "layout", { nativeEvent: { layout: { x, width: CHIP_WIDTH } } });
        fireEvent(row, "layout", { nativeEvent: { layout: { width: ROW_WIDTH } } });
        return scrollTo;
    }

    test("scrolls an initially selected chip into view", () => {
        expect(renderRow({ selected: true, x: 270 })).toHaveBeenCalledWith({ x: 64 });
    });

    test("scrolls a chip into view when it becomes selected", () => {
        const scrollTo = renderRow({ selected: false, x: 270 });
        screen.rerender(createRow(true));
        expect(scrollTo.mock.calls).toEqual([[{ x: 64 }]]);
    });

    test("does not scroll when the selected chip is visible", () => {
        expect(renderRow({ selected: true, x: 100 })).not.toHaveBeenCalled();
    });
});
