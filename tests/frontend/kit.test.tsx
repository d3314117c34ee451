import { QueryClient, useInfiniteQuery } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import i18next from "i18next";
import { useState } from "react";
import { initReactI18next } from "react-i18next";
import { DialogHost } from "@/components/ui/DialogHost";
import { ListRow } from "@/components/ui/ListRow";
import { PagedList } from "@/components/ui/PagedList";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { Stepper } from "@/components/ui/Stepper";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { en } from "@/lib/i18n/catalogs/ui";
import { askToConfirm } from "@/lib/stores/dialog";

const button = (name) => screen.getByRole("button", { name });

beforeAll(() => i18next.use(initReactI18next).init({ lng: "en", resources: { en: { ui: en } } }));
afterEach(() => jest.useRealTimers());

function Liters() {
  const [liters, setLiters] = useState("100");
  const step = (delta) => setLiters(String(Number(liters) + delta));
  return (
    <Stepper
      label="Liters"
      value={liters}
      onChangeText={setLiters}
      onStep={step}
      canDecrease={Number(liters) > 80}
    />
  );
}

test("a held stepper button repeats until it is released or reaches the limit", async () => {
  jest.useFakeTimers();
  const hold = async (repeats) => {
    for (let count = 0; count < repeats; count++) await act(() => jest.advanceTimersByTime(150));
  };
  render(<Liters />);
  fireEvent(button("Add 10"), "longPress");
  await hold(2);
  fireEvent(button("Add 10"), "pressOut");
  await hold(2);
  expect(screen.getByLabelText("Liters")).toHaveDisplayValue("130");

  fireEvent(button("Subtract 10"), "longPress");
  await hold(10);
  fireEvent.press(button("Add 50"));
  await hold(2);
  expect(screen.getByLabelText("Liters")).toHaveDisplayValue("130");
});

test("a switch row is named by its label alone", async () => {
  const onChange = jest.fn();
  render(<SwitchRow label="Use points" detail="200 = $20.00" value={false} onChange={onChange} />);
  fireEvent.press(await screen.findByRole("switch", { name: "Use points", checked: false }));
  expect(onChange).toHaveBeenCalledWith(true);
});

test("a question replaced by another counts as declined", async () => {
  const first = askToConfirm({ title: "Sign out?", confirmLabel: "Sign out" });
  const second = askToConfirm({ title: "Delete?", confirmLabel: "Delete" });
  render(<DialogHost />);
  fireEvent.press(button("Delete"));
  expect(await Promise.all([first, second])).toEqual([false, true]);
  expect(screen.queryByText("Delete?")).toBeNull();
});

test.each([
  [{ data: "Cached", isError: true, fetchStatus: "idle" }, "button", "Cached"],
  [{ isError: false, fetchStatus: "fetching" }, "progressbar", "Loading…"],
  [{ isError: false, fetchStatus: "paused" }, "button", "Retry"],
  [{ isError: true, fetchStatus: "idle" }, "button", "Retry"],
])("a query in state %j shows the %s %s", async (query, role, name) => {
  render(
    <QueryBoundary query={query}>{(title) => <ListRow title={title} onPress={jest.fn()} />}</QueryBoundary>,
  );
  expect(await screen.findByRole(role, { name })).toBeOnTheScreen();
});

test("a paged list keeps its rows when the next page fails, and retries", async () => {
  const client = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce({ items: [{ id: "First" }], nextCursor: "next" })
    .mockRejectedValueOnce(new Error("Unreachable"))
    .mockResolvedValueOnce({ items: [{ id: "Second" }], nextCursor: null });
  function Rows() {
    const options = {
      queryKey: ["rows"],
      queryFn,
      initialPageParam: "",
      getNextPageParam: (page) => page.nextCursor,
    };
    const query = useInfiniteQuery(options, client);
    return (
      <Screen title="Orders" scroll={false}>
        <PagedList query={query} empty={<Text>None</Text>} renderItem={({ id }) => <ListRow title={id} />} />
      </Screen>
    );
  }
  render(<Rows />);
  fireEvent.press(await screen.findByRole("button", { name: "Show more" }));
  fireEvent.press(await screen.findByRole("button", { name: "Retry" }));
  expect(await screen.findByText("Second")).toBeOnTheScreen();
  expect(screen.getByText("First")).toBeOnTheScreen();
});
