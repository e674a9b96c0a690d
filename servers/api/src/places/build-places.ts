// Writes the places database to the path given as its argument. It runs as a process of its
// own, so the server never holds the raw extracts.
import Database from 'better-sqlite3';
import { LANGUAGES } from '@item-sharing/shared/rules';
import { unitVectorOf } from './sphere';
import { countryName } from './country-names';
import {
  readDivisionNames,
  readSettlements,
  type Settlement,
} from './gazetteer';
import { placeWords, zoneWord } from './place-words';

/** A village's other names are mostly transliterations, which would triple the file. */
const OTHER_NAMES_FROM_POPULATION = 5_000;

const settlements = readSettlements();
const divisionNames = readDivisionNames();
const matchable = (text: string): string => placeWords(text).join(' ');

const nameInRegion = (place: Settlement): string =>
  `${place.countryCode}.${place.regionCode} ${place.name}`;
const namesakeCounts = new Map<string, number>();
for (const name of settlements.map(nameInRegion)) {
  namesakeCounts.set(name, (namesakeCounts.get(name) ?? 0) + 1);
}

const countryWords = new Map(
  [...new Set(settlements.map(place => place.countryCode))].map(code => [
    code,
    matchable(LANGUAGES.map(language => countryName(code, language)).join(' ')),
  ]),
);

const database = new Database(process.argv[2]);
database.exec(`
  CREATE TABLE places (
    key INTEGER PRIMARY KEY, name TEXT, region TEXT, country_code TEXT, population INTEGER,
    lat REAL, lng REAL, x REAL, y REAL, z REAL
  );
  -- Numbered from the most populous place down, which is the order that a match returns.
  CREATE TABLE names (key INTEGER PRIMARY KEY, place_key INTEGER, words TEXT, is_main INTEGER);
  CREATE TEMP TABLE surroundings (place_key INTEGER PRIMARY KEY, words TEXT);
  CREATE VIRTUAL TABLE name_index USING fts5(
    name, surroundings, content='', columnsize=0, detail=column, prefix='1 2 3', tokenize=ascii
  );
`);
const addPlace = database.prepare(`
  INSERT INTO places VALUES (NULL, :name, :region, :countryCode, :population, :lat, :lng, :x, :y, :z)
`);
const addName = database.prepare('INSERT INTO names VALUES (NULL, ?, ?, ?)');
const addSurroundings = database.prepare(
  'INSERT INTO surroundings VALUES (?, ?)',
);

function store(place: Settlement): void {
  const regionCode = `${place.countryCode}.${place.regionCode}`;
  const region = divisionNames.get(regionCode) ?? '';
  const county = divisionNames.get(`${regionCode}.${place.countyCode}`) ?? '';
  const hasNamesake = namesakeCounts.get(nameInRegion(place)) !== 1;
  const placeKey = addPlace.run({
    ...place,
    ...unitVectorOf(place),
    region: [hasNamesake && county, region].filter(Boolean).join(', '),
  }).lastInsertRowid;

  const mainName = matchable(place.name);
  const otherNames =
    place.population >= OTHER_NAMES_FROM_POPULATION ? place.otherNames : [];
  // Of the codes, people know only those made of letters, as in "Springfield, IL".
  const codes = regionCode.replace(/\d/g, '');
  const surroundings = [
    matchable(`${codes} ${region} ${county}`),
    countryWords.get(place.countryCode),
    zoneWord(place),
  ].join(' ');
  addSurroundings.run(placeKey, surroundings);
  for (const words of new Set([mainName, ...otherNames.map(matchable)])) {
    addName.run(placeKey, words, Number(words === mainName));
  }
}

database.transaction(() => settlements.forEach(store))();
database.exec(`
  CREATE INDEX places_by_height ON places (z, x, y);
  INSERT INTO name_index (rowid, name, surroundings)
    SELECT key, names.words, surroundings.words FROM names JOIN surroundings USING (place_key) ORDER BY key;
  INSERT INTO name_index (name_index) VALUES ('optimize');
`);
database.close();
