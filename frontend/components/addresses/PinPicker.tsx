import type { Pin } from "@gas-delivery/domain/geo";
import { type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ZoneMap } from "@/components/map/ZoneMap";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/spacing";
import { usePinPlacing } from "@/hooks/usePinPlacing";
import { useZones } from "@/hooks/useZones";
import type { PlacedPin } from "@/lib/addressForm";

import { AreaChooser } from "./AreaChooser";
import { LocateButton } from "./LocateButton";
import { PinNudger } from "./PinNudger";
import { PinStatus } from "./PinStatus";

interface PinPickerProps {
  value: PlacedPin | null;
  onChange: (pin: PlacedPin | null) => void;
  /** The customer tried to save without a pin. */
  missing: boolean;
  /** The map went somewhere else, so it should be on screen. */
  onJump: () => void;
  /** Takes the focus when the pin is the form's first problem. */
  ref?: Ref<View>;
}

export function PinPicker({ value, onChange, missing, onJump, ref }: PinPickerProps) {
  const { t } = useTranslation("addresses");
  const zones = useZones().data;
  const placing = usePinPlacing({ placed: value, onChange, zones });
  const [dragged, setDragged] = useState<Pin | null>(null);

  return (
    <View ref={ref} tabIndex={-1} style={styles.picker}>
      <Text variant="heading">{t("pin.heading")}</Text>
      <ZoneMap
        label={t("pin.map")}
        zones={zones}
        camera={placing.camera}
        pin={placing.pin}
        tentative={!value && !dragged}
        onZoom={placing.onZoom}
        onDrag={setDragged}
        onPlace={(pin) => {
          setDragged(null);
          placing.placeAt(pin);
        }}
      >
        {placing.proposal && !dragged && (
          <Button
            icon="check"
            label={t("pin.confirm")}
            onPress={placing.confirm}
            style={[layout.floating, styles.confirm]}
          />
        )}
      </ZoneMap>
      <PinStatus
        pin={dragged ?? value}
        proposal={placing.proposal}
        landmark={placing.chosenArea}
        zones={zones}
        missing={missing}
      />
      {placing.pin && <PinNudger onNudge={placing.nudge} />}
      <LocateButton status={placing.locationStatus} onPress={placing.placeAtPhone} />
      <AreaChooser
        zones={zones}
        onChoose={(area) => {
          placing.jumpTo(area);
          onJump();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm, outlineWidth: 0 },
  confirm: { position: "absolute", bottom: space.sm, alignSelf: "center", maxWidth: "90%" },
});
