import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { invalid } from './refusal';

/** A typed phone number in E.164, or a refusal of the `phone` field. Blank and absent values pass through. */
export function toE164<Blank extends null | undefined>(
  typed: string | Blank,
  region: CountryCode | undefined,
): string | Blank {
  if (typeof typed !== 'string') return typed;
  const international = region ? typed : typed.replace(/^00/, '+');
  const phone = parsePhoneNumberFromString(international, { defaultCountry: region, extract: false });
  if (phone?.ext) throw invalid({ phone: 'Leave the extension out.' });
  if (phone?.isValid()) return phone.number;
  const lacksCountry = !region && !international.startsWith('+');
  throw invalid({
    phone: lacksCountry ? 'Start with the country code, such as +351.' : 'That is not a valid phone number.',
  });
}
