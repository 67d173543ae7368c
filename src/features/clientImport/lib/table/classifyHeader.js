import { foldText } from "../../../../helpers/text.js";

// A header is matched with its case, accents, spaces and punctuation removed, as a role's word
// between qualifiers: "Billing Zip code", "billing_zip" and "BILLINGZIPCODES" are the same. A word
// outside this vocabulary ("Manager's Name", "Email Status") leaves the header unmatched.

const MAX_HEADER_LENGTH = 80;

const OWNER =
  "(?:(?:client|customer|contact|(?:home)?owner|host|tenant)s?|cust|primary|main|default|preferred|best)";
const SERVICE_SITE = "service|property|jobsite|site|job|physical";
const MAIN_SITE = "home|billing|billto|bill|invoice|mailing|postal|po";
const OTHER_SITE =
  "work|business|office|company|shipping|shipto|ship|delivery|rental|sa|other|alt|alternate|alternative|additional|secondary|second|personal|day|daytime|evening";
const SITE = `(?:${SERVICE_SITE}|${MAIN_SITE}|${OTHER_SITE})`;
const NUMBER = "(?:numbers?|num|nos?|nr|nummer)";
const MOBILE = "mobile?|mob|cell(?:ular)?|celular|movil|portable|handy|whatsapp|sms|text";
const PHONE = "(?:tele)?phones?|tel|ph|telefon[oe]?|telefoon";
const ADDRESS = "(?:address(?:es)?|addr|adresse?|adres|direccion|domicilio|endereco|indirizzo)";
const NOTES =
  "notes?|memos?|comments?|remarks?|description|details|notas?|comentarios|notizen|bemerkungen|remarques";
const ACCESS =
  "(?:gate|door|alarm|access|entry|garage|lockbox|key)(?:codes?|info|location)?|pets?|parking";

const compilePattern = (source) => new RegExp(`^(?:${source})s?$`);
const defineNameRule = (role, source, rank = 0) => ({
  role,
  rank,
  pattern: compilePattern(`${OWNER}*(?:${source})`),
});
const defineContactRule = (role, source, rank = 0) => ({
  role,
  rank,
  pattern: compilePattern(`${OWNER}*(?:${source})\\d*(?:${NUMBER}|${ADDRESS}|value|id)?\\d*`),
});
// "Address 2 - City" is part of a second address, but "Address 2" alone is a second line.
const defineAddressRule = (role, source) => ({
  role,
  pattern: compilePattern(`${OWNER}*(${SITE})?(?:${ADDRESS}(\\d*))??(?:${source})`),
});

// The first rule that matches applies. Among columns with one role, the lowest rank is preferred.
const RULES = [
  { role: "contactName", pattern: compilePattern("(?:primary|main)?contact(?:person)?(?:name)?") },
  defineNameRule(
    "fullName",
    "(?:client|customer|display)s?(?:full|display)?(?:names?)?|clientes?|kunde",
  ),
  defineNameRule(
    "fullName",
    "(?:full|first(?:and)?last)?names?|(?:home)?owner|host|tenant|who|nombre(?:completo)?|nome?|naam",
    1,
  ),
  defineNameRule("firstName", "(?:first|given|fore|f)names?|first|prenom|vorname|voornaam"),
  defineNameRule("middleName", "(?:middle|additional)(?:name|initial)|middle|mi"),
  defineNameRule(
    "lastName",
    "(?:last|family|sur|l)name|last|apellidos?|nachname|sobrenome|cognome|achternaam",
  ),
  defineNameRule("nameSuffix", "(?:name)?suffix"),
  defineNameRule("nickname", "nickname|fileas"),
  defineNameRule(
    "company",
    "(?:company|business|organi[sz]ation|org)\\d*(?:name)?|accountname|empresa|firma|firmenname|societe|entreprise",
  ),
  defineContactRule("phone", `${PHONE}|contact${NUMBER}`),
  defineContactRule("phone", `${SITE}?(?:${PHONE})?(?:${MOBILE})(?:${PHONE})?`, 1),
  defineContactRule(
    "phone",
    `${SITE}(?:main)?(?:${PHONE})|(?:${PHONE})${SITE}|(?:home|work|office)${NUMBER}|landline`,
    2,
  ),
  defineContactRule("email", "emails?|correo(?:electronico)?|courriel"),
  defineContactRule("email", `${SITE}emails?|email${SITE}|ccemail`, 1),
  defineAddressRule("propertyName", "(?:property|listing|site)name"),
  defineAddressRule("poBox", "pobox"),
  defineAddressRule("houseNumber", `(?:house|street|haus|huis)${NUMBER}`),
  defineAddressRule("unit", `(?:unit|apt|apartment|suite|ste|flat)+${NUMBER}?`),
  defineAddressRule("city", "(?:city|town|suburb|locality)+|ciudad|cidade|ville|stadt|ort"),
  defineAddressRule("state", "(?:(?:state|province|prov|region)(?:or)?)+(?:code)?|st|provincia"),
  defineAddressRule(
    "postalCode",
    "(?:(?:zip|postal|post)(?:code)?(?:or)?)+|codigopostal|codepostal|plz|cep|cp|eircode|pincode",
  ),
  { role: "street", pattern: compilePattern("(billto|shipto)\\d?") },
  { role: "postalCode", pattern: compilePattern("(billing|shipping)code") },
  defineAddressRule("country", "country(?:region|code)?|pais|pays|land"),
  defineAddressRule(
    "street",
    `(?:(?:full|street|extended)?${ADDRESS}|street(?:name)?|formatted|calle|strasse|rue|line)(?:line)?\\d*|city(?:state|st)(?:zip(?:code)?)?`,
  ),
  {
    role: "notes",
    pattern: compilePattern(`(?:${OWNER}|internal|private)?(?:${NOTES})`),
    isUnlabeled: true,
  },
  { role: "notes", pattern: compilePattern(`\\w*(?:notes?|instructions)|${ACCESS}`) },
  {
    role: "archived",
    pattern: compilePattern(
      `(?:is)?(?:archived|(?:in)?active)|(?:${OWNER}|active)?status|donotservice`,
    ),
  },
];

const SITE_RANK_PATTERNS = [SERVICE_SITE, `${MAIN_SITE}|`, OTHER_SITE].map(compilePattern);

const matchHeader = (header) => {
  const compactHeader = foldText(header)
    .replace(/#/g, "number")
    .replace(/[^a-z\d]/g, "");
  const rule = RULES.find(({ pattern }) => pattern.test(compactHeader));
  if (!rule) return null;
  const [, site = "", addressNumber] = rule.pattern.exec(compactHeader);
  return {
    role: rule.role,
    rank: rule.rank ?? SITE_RANK_PATTERNS.findIndex((pattern) => pattern.test(site)),
    addressKey: `${site}${addressNumber || 1}`,
    isUnlabeled: Boolean(rule.isUnlabeled),
  };
};

/**
 * Returns `{ role, rank, addressKey, isUnlabeled }`, or null for an unknown header. Columns with
 * one `addressKey` form one address. An `isUnlabeled` note needs no header in front of it.
 */
const classifyHeader = (header) => {
  if (!header || header.length > MAX_HEADER_LENGTH) return null;
  return matchHeader(header) ?? matchHeader(header.replace(/^#|\(.*\)/g, ""));
};

export default classifyHeader;
