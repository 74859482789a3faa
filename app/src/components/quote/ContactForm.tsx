import {
  formatAddress,
  isContactFieldRequired,
  LIMITS,
  type Address,
  type ContactField,
  type SpaceType,
} from '@bulbit/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/core/useIsOnline';
import type { QuoteAcceptance } from '../../hooks/quote/useAcceptQuote';
import { getLanguage } from '../../lib/i18n';
import { createContactFormSchema } from '../../lib/quote/contactForm';
import { Amount, Button, ButtonHint, Footnote, FormField } from '../ui';

const FIELD_PROPS: Record<
  ContactField,
  Pick<ComponentProps<typeof FormField>, 'autoComplete' | 'inputMode' | 'lengthLimit'>
> = {
  street: { autoComplete: 'address-line1', lengthLimit: LIMITS.addressLength },
  unit: { autoComplete: 'address-line2', lengthLimit: LIMITS.addressLength },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
};

interface ContactFormProps {
  fields: ContactField[];
  address: Address;
  spaceType: SpaceType;
  acceptance: QuoteAcceptance;
}

/** Asks for the details that the request lacks, and accepts the quote. */
export function ContactForm({ fields, address, spaceType, acceptance }: ContactFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { contactValues, setContactValues, acceptWithContact, totalKrw, isPending } = acceptance;
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: contactValues,
    resolver: zodResolver(createContactFormSchema(fields, spaceType)),
  });
  useEffect(() => () => setContactValues(getValues()), [getValues, setContactValues]);

  return (
    <>
      <Footnote icon="map-pin" text={formatAddress(address, getLanguage())} />
      {fields.map((name) => (
        <FormField
          key={name}
          {...FIELD_PROPS[name]}
          control={control}
          name={name}
          label={t(`quote.contact.${name}.label`)}
          placeholder={t(`quote.contact.${name}.example`)}
          isOptional={!isContactFieldRequired(name, spaceType)}
          invalidMessage={t(`quote.contact.${name}.error`)}
        />
      ))}
      {!isOnline && <ButtonHint text={t('quote.detail.offline')} />}
      <Button
        label={t('quote.contact.submit')}
        detail={<Amount krw={totalKrw} size="small" />}
        isDisabled={!isOnline}
        isLoading={isPending}
        onPress={() => void handleSubmit(acceptWithContact)()}
      />
    </>
  );
}
