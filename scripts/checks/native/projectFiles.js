import fs from 'node:fs';
import {XMLParser} from 'fast-xml-parser';

export const APPLICATION_ID = 'app.nafha.diary';
export const APP_NAMES = {en: 'Nafha', ar: 'نفحة'};
export const FONT_DIRECTORY = 'assets/fonts';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name, path, isLeafNode, isAttribute) => !isAttribute,
});

export function readText(filePath) {
  return fs.readFileSync(filePath, 'utf8');
}

export function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

/** Returns the root element: child elements are arrays, and attributes are strings. Malformed XML throws. */
export function readXml(filePath, rootName) {
  return parseXml(filePath)[rootName][0];
}

export function parseXml(filePath) {
  return xmlParser.parse(readText(filePath), true);
}

export function listFontNames(directory = FONT_DIRECTORY) {
  return fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.ttf'))
    .sort();
}
