import { getJamoSequence, type Address, type AddressDetails, type DistrictOption } from '@bulbit/domain';

export const NO_ADDRESS_DETAILS: AddressDetails = { street: '', unit: '' };

function normalizePart(text: string): string {
  return text.normalize('NFC').replace(/\s/g, '').toLowerCase();
}

/** Tells whether `text` is the start of the district's name, such as 마 or 망ㅇ while 망원동 is being typed. */
function isPartialName(text: string, { district }: DistrictOption): boolean {
  const prefix = getJamoSequence(normalizePart(text));
  return Object.values(district.short_name).some((name) =>
    getJamoSequence(normalizePart(name)).startsWith(prefix),
  );
}

/** Drops a `street` that is only the unfinished name of `option`. */
export function getRemainingDetails(
  { street, unit }: AddressDetails,
  option: DistrictOption,
): AddressDetails {
  return { street: isPartialName(street, option) ? '' : street, unit };
}

export function createDistrictAddress(option: DistrictOption, details: AddressDetails): Address {
  return {
    ...option.coordinates,
    ...getRemainingDetails(details, option),
    district: option.district,
    is_approximate: true,
  };
}

/** Ignores the coordinates, because two GPS readings of one home differ. */
export function isSameAddress(a: Address, b: Address): boolean {
  return (
    a.district.code === b.district.code &&
    normalizePart(a.street) === normalizePart(b.street) &&
    normalizePart(a.unit) === normalizePart(b.unit)
  );
}

/** Returns the street and unit on one line, which is empty when neither is known. */
export function formatAddressDetails({ street, unit }: AddressDetails): string {
  return [street, unit].filter(Boolean).join(', ');
}
