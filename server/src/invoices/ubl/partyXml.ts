import { isValidTaxNumber, type InvoiceParty } from '@tezgah/domain';
import { appendText, type XmlElement } from './elements.js';

/** The schema refuses an empty family name, which a one-word name would have. */
const MISSING_FAMILY_NAME = '.';

function appendIdentification(parent: XmlElement, { taxId }: InvoiceParty): void {
  const schemeID = isValidTaxNumber(taxId) ? 'VKN' : 'TCKN';
  appendText(parent.ele('cac:PartyIdentification'), 'cbc:ID', taxId, { schemeID });
}

function appendAddress(parent: XmlElement, { address, district, city }: InvoiceParty): void {
  const element = parent.ele('cac:PostalAddress');
  appendText(element, 'cbc:StreetName', address);
  appendText(element, 'cbc:CitySubdivisionName', district);
  appendText(element, 'cbc:CityName', city);
  appendText(element.ele('cac:Country'), 'cbc:Name', 'Türkiye');
}

function appendPerson(parent: XmlElement, { name }: InvoiceParty): void {
  const [, firstName = name, familyName = MISSING_FAMILY_NAME] =
    /^(.*\S)\s+(\S+)$/s.exec(name) ?? [];
  const element = parent.ele('cac:Person');
  appendText(element, 'cbc:FirstName', firstName);
  appendText(element, 'cbc:FamilyName', familyName);
}

/** A party with a tax number is named as a company, and one with a national ID as a person. */
export function appendParty(parent: XmlElement, party: InvoiceParty): void {
  const { name, taxOffice, phone, email } = party;
  const isCompany = isValidTaxNumber(party.taxId);
  const element = parent.ele('cac:Party');
  appendIdentification(element, party);
  if (isCompany) appendText(element.ele('cac:PartyName'), 'cbc:Name', name);
  appendAddress(element, party);
  if (taxOffice) {
    appendText(element.ele('cac:PartyTaxScheme').ele('cac:TaxScheme'), 'cbc:Name', taxOffice);
  }
  if (phone || email) {
    const contact = element.ele('cac:Contact');
    appendText(contact, 'cbc:Telephone', phone);
    appendText(contact, 'cbc:ElectronicMail', email);
  }
  if (!isCompany) appendPerson(element, party);
}

/** Names the signatory. The integrator adds the signature itself. */
export function appendSignature(parent: XmlElement, seller: InvoiceParty): void {
  const element = parent.ele('cac:Signature');
  appendText(element, 'cbc:ID', seller.taxId, { schemeID: 'VKN_TCKN' });
  const signatory = element.ele('cac:SignatoryParty');
  appendIdentification(signatory, seller);
  appendAddress(signatory, seller);
  const reference = element.ele('cac:DigitalSignatureAttachment').ele('cac:ExternalReference');
  appendText(reference, 'cbc:URI', '#Signature');
}
