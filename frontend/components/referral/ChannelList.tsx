import { fullAddress } from "@gas-delivery/domain/address-text";
import { byUrgency, channelLink, type ChannelMessage } from "@gas-delivery/domain/channel-links";
import type { AddressCopy } from "@gas-delivery/domain/schemas/address";
import type { ChannelKind } from "@gas-delivery/domain/schemas/config";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Skeleton } from "@/components/ui/Skeleton";
import { space, touchTarget } from "@/constants/spacing";
import { useConfig } from "@/hooks/useConfig";
import { linkProps } from "@/lib/linkProps";

const icons: Record<ChannelKind, IconName> = {
  phone: "phone-outline",
  whatsapp: "whatsapp",
  email: "email-outline",
  web: "web",
};

interface ChannelListProps {
  address?: AddressCopy | null;
  orderNumber?: number;
}

/** The company's official channels, each one tap. It needs neither a session nor a connection. */
export function ChannelList(props: ChannelListProps) {
  const { t } = useTranslation(["referral", "ui"]);
  const config = useConfig();
  const message = useWrittenMessage(props);

  if (!config.data) {
    if (!config.isError) return <Skeleton height={touchTarget} />;
    const retry = { label: t("ui:retry"), onPress: () => void config.refetch() };
    return <Notice tone="warning" message={t("channelsMissing")} action={retry} />;
  }

  const channels = byUrgency(config.data.officialChannels);
  const mainLine = channels.find(({ kind }) => kind === "phone");
  const others = channels.filter((channel) => channel !== mainLine);
  return (
    <View style={styles.list}>
      {mainLine && (
        <Button
          icon={icons.phone}
          label={t("call", { line: mainLine.label })}
          {...linkProps(channelLink(mainLine))}
        />
      )}
      {others.length > 0 && (
        <Group>
          {others.map((channel, index) => (
            <ListRow
              key={index}
              icon={icons[channel.kind]}
              title={t(`channel.${channel.kind}`)}
              details={channel.label}
              trailingIcon="open-in-new"
              {...linkProps(channelLink(channel, message))}
            />
          ))}
        </Group>
      )}
    </View>
  );
}

function useWrittenMessage({ address, orderNumber: number }: ChannelListProps): ChannelMessage | undefined {
  const { t } = useTranslation("referral");
  const aboutOrder = number !== undefined;
  if (!address && !aboutOrder) return undefined;

  const lines: string[] = [aboutOrder ? t("message.askAboutOrder", { number }) : t("message.ask")];
  if (address) lines.push(t("message.address", { address: fullAddress(address) }));
  if (address?.references) lines.push(t("message.references", { references: address.references }));
  return { subject: aboutOrder ? t("message.orderSubject", { number }) : t("message.subject"), lines };
}

const styles = StyleSheet.create({
  list: { gap: space.md },
});
