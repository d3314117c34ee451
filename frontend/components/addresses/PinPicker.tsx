import type { Pin } from "@gas-delivery/domain/geo";
import { type Ref, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ZoneMap } from "@/components/map/ZoneMap";
import { Button } from "@/components/ui/Button";
import { Collapsible } from "@/components/ui/Collapsible";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/spacing";
import { usePinPlacing } from "@/hooks/usePinPlacing";
import { useZones } from "@/hooks/useZones";
import type { PlacedPin } from "@/lib/addressForm";

import { PinNudger } from "./PinNudger";
import { PinStart } from "./PinStart";
import { PinStatus } from "./PinStatus";

interface PinPickerProps {
  value: PlacedPin | null;
  onChange: (pin: PlacedPin | null) => void;
  /** The customer tried to save without a pin. */
  missing: boolean;
  /** The customer chose a place, so the map should be on screen. */
  onJump: () => void;
  /** Offered while the pin is outside coverage. */
  onContact?: () => void;
  /** Takes the focus when the pin is the form's first problem. */
  ref?: Ref<{ focus: () => void }>;
}

/** Starts with the ways to find a place. Once there is a pin they fold away, and leave the map and its verdict. */
export function PinPicker({ value, onChange, missing, onJump, onContact, ref }: PinPickerProps) {
  const { t } = useTranslation("addresses");
  const zones = useZones().data;
  const placing = usePinPlacing({ placed: value, onChange, zones });
  const [dragged, setDragged] = useState<Pin | null>(null);
  const [moreOpen, setMoreOpen] = useState(false);

  // Choosing a place removes the control that was pressed, so the keyboard's focus is brought back here.
  const picker = useRef<View>(null);
  const focus = () => picker.current?.focus();
  useImperativeHandle(ref, () => ({ focus }), []);
  const showMap = useEffectEvent(onJump);
  useEffect(() => {
    if (placing.chosenArea) showMap();
  }, [placing.chosenArea]);

  const start = (
    <PinStart
      zones={zones}
      status={placing.locationStatus}
      onLocate={async () => (await placing.placeAtPhone()) && setMoreOpen(false)}
      onChoose={(place) => {
        placing.jumpTo(place);
        setMoreOpen(false);
        focus();
      }}
    />
  );

  return (
    <View ref={picker} tabIndex={-1} style={styles.picker}>
      <Text variant="heading">{t("pin.heading")}</Text>
      {!placing.pin && missing && (
        <Notice tone="danger" title={t("pin.notPlaced")} message={t("pin.howToStart")} />
      )}
      {!placing.pin && start}
      <ZoneMap
        label={t("pin.map")}
        zones={zones}
        landmark={placing.chosenArea}
        camera={placing.camera}
        pin={placing.pin}
        tentative={!value && !dragged}
        onZoom={placing.onZoom}
        onDrag={setDragged}
        onPlace={(pin) => {
          setDragged(null);
          placing.placeAt(pin);
        }}
      />
      {placing.proposal && !dragged && (
        <Button
          icon="check"
          label={t("pin.confirm")}
          onPress={() => {
            placing.confirm();
            focus();
          }}
        />
      )}
      {placing.pin && (
        <>
          <PinStatus
            pin={dragged ?? value}
            landmark={placing.chosenArea}
            zones={zones}
            missing={missing}
            onContact={onContact}
          />
          <Collapsible title={t("pin.more")} open={moreOpen} onToggle={setMoreOpen}>
            <PinNudger onNudge={placing.nudge} />
            {start}
          </Collapsible>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.md, outlineWidth: 0, outlineStyle: "solid" },
});
