import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** A stored E.164 number as people write it, such as `+1 202 555 0123`. The app has no numbering plans of its own. */
export function phoneText(phone: string | null): string | null {
  return phone && (parsePhoneNumberFromString(phone)?.formatInternational() ?? phone);
}

export function withPhoneText<Row extends { phone: string | null }>(row: Row): Row & { phoneText: string | null } {
  return { ...row, phoneText: phoneText(row.phone) };
}
