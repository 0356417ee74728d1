const LEADING_YEAR_PATTERN = /^((?:19|20)\d\d|['’]?\d\d)(?:[ /-]|$)/;
const TRAILING_YEAR_PATTERN = /(?:^|[ /])((?:19|20)\d\d|['’]\d\d)$/;
const COLOR = '(black|white|silver|gr[ae]y|red|blue|green|gold|brown|beige|tan|orange|yellow)';
const LEADING_COLOR_PATTERN = new RegExp(`^${COLOR} `, 'i');
const TRAILING_COLOR_PATTERN = new RegExp(` ${COLOR}$`, 'i');
// The make is the first word, apart from these.
const MAKE_PATTERN =
  /^(alfa romeo|aston martin|great wall|harley davidson|land rover|mercedes benz|range rover|rolls royce|[^ /]+)(?:[ /]|$)/i;
const YEAR_LIKE_MODEL_PATTERN = /^(peugeot 2008|bmw 2002)$/i;
// A separator that is followed by a year and a make.
const VEHICLE_SEPARATOR_PATTERN = / ?(?:[;,/&+]| and) ?(?=(?:19|20)\d\d \p{L})/iu;

/** Splits "2011 Ram 1500; 2015 Ford Focus". Only a description that starts with a year can have several vehicles. */
export function splitVehicleDescriptions(text) {
  return LEADING_YEAR_PATTERN.test(text) ? text.split(VEHICLE_SEPARATOR_PATTERN) : [text];
}

/** Splits text such as "2011 Land Rover Defender" or "Peugeot 208 (2019)". A missing part is an empty string. */
export function parseVehicleDescription(description) {
  let remainingText = description
    .replace(/[,()]|\s[-–/|]\s/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();

  function extractPart(pattern) {
    const [, part = ''] = pattern.exec(remainingText) ?? [];
    remainingText = remainingText.replace(pattern, '');
    return part;
  }

  const colorBeforeYear = extractPart(LEADING_COLOR_PATTERN);
  const leadingYear = extractPart(LEADING_YEAR_PATTERN);
  const color = colorBeforeYear || extractPart(LEADING_COLOR_PATTERN) || extractPart(TRAILING_COLOR_PATTERN);
  const make = extractPart(MAKE_PATTERN);
  const canEndWithYear = !leadingYear && !YEAR_LIKE_MODEL_PATTERN.test(`${make} ${remainingText}`);
  const year = canEndWithYear ? extractPart(TRAILING_YEAR_PATTERN) : leadingYear;
  return { year, make, model: remainingText, color };
}
