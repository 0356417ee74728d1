import { normalizeSearchValue } from '@hoistbook/domain';

const CUSTOMER = '(customer|cust|client|cliente|owner|account|kunden?)';
const CONTACT = `(${CUSTOMER}|contact|primary|main|default)?`;
const PHONE = '(phones?|telephone|tel|ph|telefonos?|telefone?|fone)';
const NUMBER = '(numbers?|num|no|nr|nummer)?';
const LOCATION = `(${CUSTOMER}|billing|bill|billto|home|mailing|address1?|defaultaddress)?`;
const VEHICLE = '(vehicle|veh|car|auto)?';

// Each pattern matches a whole normalized header. The first match gives the column its type.
const HEADER_PATTERNS = Object.entries({
  customerName: `(customer|cust|client|cliente|owner|kunde)s?(full|display)?(name)?|(display|account)name|(customer|client|name)(or)?(company|business)|(nombre|nome)(del?|do)?cliente|vehicleowner|propietario|proprietario|dueno|titular`,
  name: 'names?|nombres?|nome|nom',
  fullName:
    'fullname|contactname|first(name)?(and)?lastname|nombres?y?apellidos?|apellidos?y?nombres?|(nombre|nome)completo',
  firstName: `${CONTACT}(first|firstname|fname|givenname|forename|vorname|prenom)`,
  middleName: 'middle(name|initial)?|additionalname',
  lastName: `${CONTACT}(last|lastname|lname|familyname|surname|apellidos?|sobrenome|nachname)`,
  company: '(company|business|organi[sz]ation1?)(name)?|empresa|razonsocial|firma|societe',
  mainPhone: `(primary|main|preferred)${PHONE}${NUMBER}`,
  mobilePhone: `${CONTACT}${PHONE}?(mobile|mob|cell|cellular|celular|cel|movil|whatsapp|handy|portable)${PHONE}?${NUMBER}\\d?`,
  phone: `${CONTACT}${PHONE}${NUMBER}\\d?(value)?|contact(number|no)`,
  otherPhone: `(home|work|business|office|company|other|alt|alternate|secondary|day|daytime|evening)${PHONE}${NUMBER}\\d?|${PHONE}(home|work|business|office|other)|(home|work|office)(number|no)`,
  email: `(${CONTACT}|home|work|other|secondary)(emails?|mail|correo(electronico)?|courriel)\\d?(address|value)?\\d?`,
  address: `${LOCATION}(full|postal)?(address|addr)|address1formatted|direccion|domicilio|endereco|adresse`,
  street: `${LOCATION}(street(address)?(line)?1?|(address|addr)(line)?1)|calle|rua|strasse`,
  street2: `${LOCATION}((street|streetaddress|address|addr)(line)?2|apt|apartment|suite)`,
  city: `${LOCATION}(city|town|towncity|suburb|city(state|st)(zip(code)?)?)|ciudad|localidad|cidade|ort|ville`,
  state: `${LOCATION}(state|st|province|stateprovince|region|county)|provincia|uf`,
  postalCode: `${LOCATION}(zip|postal|post|zippostal)(code)?|codigopostal|codepostal|cp|cep|plz`,
  country: `${LOCATION}country(region)?|pais`,
  notes: `(${CUSTOMER}|vehicle|internal)?(notes?|memo|comments?|remarks?)|notas?|observaciones|observacoes|notizen`,
  taxId: `(taxid|vat|vatid|ein|abn)${NUMBER}|tax(number|no)|cuit|rfc|nif|cpf|cnpj|cpfcnpj`,
  isTaxExempt: '(is)?(tax)?exempt',
  paymentTermDays: '(payment)?terms?(days)?',
  externalId: `(square)?${CUSTOMER}(id|number|num|no|nr|nummer|code)|idcliente`,
  plate: `${VEHICLE}((licen[sc]e|lic|number|reg|registration)?plates?(tag)?|tagplate|licen[sc]e|lic|reg|rego|registration|tag|vrm)${NUMBER}|placas?|patente|matricula|dominio|kennzeichen|immatriculation`,
  vehicle: `(vehicles?|car|auto|(car)?truck)(description|desc|name|info|details)?|${VEHICLE}(year|yr)?make(and)?model(year)?|ymm|vehiculo|veiculo|carro|coche|marca[ye]?modelo|fahrzeug|vehicule`,
  year: `${VEHICLE}(model)?(year|yr)|ano|baujahr|annee`,
  make: `${VEHICLE}(make|manufacturer|brand)|marca|marke|marque`,
  model: `${VEHICLE}model|modelo|modell|modele`,
  vin: `${VEHICLE}(vin|chassis|chassi|chasis)${NUMBER}|vehicleidentificationnumber`,
  color: `${VEHICLE}colou?r|cor|farbe|couleur`,
  mileage: `(${VEHICLE}|last|current)(mile?age|odometer|odo|miles|kms?|kilomet(er|re|ro)s)(reading|in|out)?(mi|miles|km)?|kilometraje|quilometragem|kilometerstand|kilometrage`,
}).map(([columnType, source]) => [columnType, new RegExp(`^(${source})$`)]);

const MAX_HEADER_LENGTH = 100;
// As in "Plate 2", "Car #2" and "2nd vehicle".
const VEHICLE_NUMBER_PATTERN = /#?(\d)(st|nd|rd|th)?/i;

/** Each is also the name of its field. */
export const VEHICLE_COLUMN_TYPES = ['plate', 'vehicle', 'year', 'make', 'model', 'vin', 'color', 'mileage'];

function matchHeader(header) {
  const text = normalizeSearchValue(header.replace(/(?<=\S ?)#/, 'no')).replace(/[^\p{L}\d]/gu, '');
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

function matchNumberedVehicleHeader(header) {
  const columnType = matchHeader(header.replace(VEHICLE_NUMBER_PATTERN, ''));
  return VEHICLE_COLUMN_TYPES.includes(columnType) ? columnType : undefined;
}

/** Returns which of a row's vehicles the column describes, from 1. */
export function findVehicleNumber(header) {
  const [, digit] = VEHICLE_NUMBER_PATTERN.exec(header) ?? [];
  return digit && VEHICLE_COLUMN_TYPES.includes(findColumnType(header)) ? Number(digit) : 1;
}

/** Returns a key of HEADER_PATTERNS, or undefined. A remark in brackets, as in "Email (optional)", is ignored. */
export function findColumnType(header) {
  if (header === '' || header.length > MAX_HEADER_LENGTH) {
    return undefined;
  }
  return matchHeader(header) ?? matchHeader(header.replace(/[([].*[)\]]/s, '')) ?? matchNumberedVehicleHeader(header);
}
