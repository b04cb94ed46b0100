import {isSafeLink} from '@inkleaf/model/links';
import {object, string} from 'yup';

/** Adds the scheme that people leave out: "example.com:8080/a" is a web address, "a@b.org" a mailbox. */
function completeUrl(text: string): string {
  const url = text.trim();
  if (
    url === '' ||
    isSafeLink(url) ||
    /^[a-z][a-z\d+.-]*:(?!\d+(\/|$))/i.test(url)
  ) {
    return url;
  }
  return /^[^\s/@]+@[^\s/@]+$/.test(url) ? `mailto:${url}` : `https://${url}`;
}

export const linkSchema = object({
  url: string()
    .transform(completeUrl)
    .required('Enter an address')
    .test(
      'url',
      'Enter an address such as https://example.com',
      url => !url || (isSafeLink(url) && /^\w+:(\/\/)?[^\s/]+(\/|$)/.test(url)),
    ),
  text: string(),
});
