import { streetLine } from "@gas-delivery/domain/address-text";
import { formatPesos } from "@gas-delivery/domain/money";
import type { HomeAddress } from "@gas-delivery/domain/schemas/home";
import { useTranslation } from "react-i18next";

import { ChoiceList } from "@/components/ui/ChoiceList";

interface AddressChoiceProps {
  addresses: HomeAddress[];
  addressId: string;
  onChoose: (addressId: string) => void;
}

export function AddressChoice({ addresses, addressId, onChoose }: AddressChoiceProps) {
  const { t } = useTranslation("ordering");
  const options = addresses.map((address) => {
    const price = address.zone?.price;
    const service = price ? t("perLiter", { price: formatPesos(price.pricePerLiter) }) : t("notServed");
    return { value: address.id, label: address.label, detail: `${streetLine(address)} · ${service}` };
  });
  return <ChoiceList label={t("deliverTo")} options={options} value={addressId} onChange={onChoose} />;
}
