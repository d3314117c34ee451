import { useTranslation } from "react-i18next";

import { leadsTo } from "@/components/account/fieldPresets";
import { FormField } from "@/components/ui/FormField";
import { Notice } from "@/components/ui/Notice";
import type { SchemaForm } from "@/hooks/useSchemaForm";

interface ProfileFieldsProps {
  form: SchemaForm<{ name: string; phone: string }>;
  onSubmit: () => void;
}

export function ProfileFields({ form, onSubmit }: ProfileFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label={t("profileSetup.name")}
        autoComplete="name"
        autoCapitalize="words"
        {...leadsTo(() => form.setFocus("phone"))}
      />
      <FormField
        control={form.control}
        name="phone"
        label={t("profileSetup.phone")}
        hint={t("profileSetup.phoneHint")}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      {form.problem && <Notice tone="danger" message={form.problem} />}
    </>
  );
}
