import { WINDOWS, windowTimes } from "@gas-delivery/domain/schedule";
import type { ZoneToday } from "@gas-delivery/domain/schemas/home";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Collapsible } from "@/components/ui/Collapsible";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { dateParts } from "@/lib/dates";
import type { ChangeDraft, Schedule } from "@/lib/ordering/draft";
import { windowLabel } from "@/lib/ordering/wording";

import { DatePicker } from "./DatePicker";
import { DayStrip } from "./DayStrip";
import { Remark } from "./Remark";

interface DeliveryTimeProps {
  schedule: Schedule | null;
  zone: ZoneToday;
  onChange: ChangeDraft;
  /** The card has grown, and may now reach below the footer. */
  onGrow: () => void;
}

export const DeliveryTime = memo(function DeliveryTime({
  schedule,
  zone,
  onChange,
  onGrow,
}: DeliveryTimeProps) {
  const { t } = useTranslation("ordering");
  const [isOpen, setOpen] = useState(false);
  const { firstDate, lastDate } = zone;

  function chooseKind(kind: "asap" | "later") {
    onChange({ schedule: kind === "asap" ? null : (schedule ?? { date: firstDate, window: WINDOWS[0] }) });
    if (kind === "asap") setOpen(false);
    else onGrow();
  }
  function toggle(opening: boolean) {
    setOpen(opening);
    if (opening) onGrow();
  }
  return (
    <>
      <Collapsible
        icon={schedule ? "calendar-clock-outline" : "truck-fast-outline"}
        title={t("when.title")}
        summary={schedule ? summaryOf(schedule) : t("when.asap")}
        open={isOpen}
        onToggle={toggle}
      >
        <SegmentedControl
          label={t("when.title")}
          options={[
            { value: "asap", label: t("when.asap") },
            { value: "later", label: t("when.later") },
          ]}
          value={schedule ? "later" : "asap"}
          onChange={chooseKind}
        />
        {schedule && (
          <>
            <DayStrip
              label={t("when.day")}
              value={schedule.date}
              firstDate={firstDate}
              onChange={(date) => onChange({ schedule: { ...schedule, date } })}
            />
            <DatePicker
              label={t("when.otherDate")}
              value={schedule.date}
              firstDate={firstDate}
              lastDate={lastDate}
              onChange={(date) => onChange({ schedule: { ...schedule, date } })}
            />
            <SegmentedControl
              label={t("when.window")}
              options={WINDOWS.map((value) => ({ value, label: windowLabel(value) }))}
              value={schedule.window}
              onChange={(window) => onChange({ schedule: { ...schedule, window } })}
            />
          </>
        )}
      </Collapsible>
      {schedule && <Remark icon="information-outline" text={t("when.priceNote")} />}
      {!schedule && !zone.deliveringNow && (
        <Remark
          icon="clock-outline"
          tone="warning"
          text={t("when.afterHours", { time: windowTimes(WINDOWS[0]).start })}
        />
      )}
    </>
  );
});

function summaryOf({ date, window }: Schedule) {
  const { weekday, day, month } = dateParts(date);
  return `${weekday} ${day} ${month}, ${windowLabel(window)}`;
}
