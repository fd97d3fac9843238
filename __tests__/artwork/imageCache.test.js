/** @jest-environment node */
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {
  hashDescriptor,
  renderChangedImages,
} from '../../scripts/artwork/imageCache';

const RED_JOB = {id: 'first', descriptor: {color: 'red'}};
const BLUE_JOB = {id: 'second', descriptor: {color: 'blue'}};

let outputDirectory;

function renderJobs(jobs, renderImage = async ({color}) => Buffer.from(color)) {
  return renderChangedImages({outputDirectory, jobs, renderImage});
}

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'image-cache-'));
});

afterEach(() => rmSync(outputDirectory, {recursive: true}));

test('writes each image under its id', async () => {
  await renderJobs([RED_JOB]);
  expect(readFileSync(path.join(outputDirectory, 'first.webp'), 'utf8')).toBe(
    'red',
  );
});

test('renders only the job whose descriptor changed', async () => {
  await renderJobs([RED_JOB, BLUE_JOB]);
  expect(
    await renderJobs([RED_JOB, {id: 'second', descriptor: {color: 'green'}}]),
  ).toEqual(['second']);
});

test('renders a deleted image again', async () => {
  await renderJobs([RED_JOB, BLUE_JOB]);
  rmSync(path.join(outputDirectory, 'first.webp'));
  expect(await renderJobs([RED_JOB, BLUE_JOB])).toEqual(['first']);
});

test('resumes after a failed render', async () => {
  const renderImage = jest
    .fn()
    .mockResolvedValueOnce(Buffer.from('red'))
    .mockRejectedValueOnce(new Error('Interrupted'));
  await expect(renderJobs([RED_JOB, BLUE_JOB], renderImage)).rejects.toThrow(
    'Interrupted',
  );
  expect(await renderJobs([RED_JOB, BLUE_JOB])).toEqual(['second']);
});

test('keeps the hashes of jobs outside a partial run', async () => {
  await renderJobs([RED_JOB]);
  await renderJobs([BLUE_JOB]);
  expect(await renderJobs([RED_JOB, BLUE_JOB])).toEqual([]);
});

test('ignores key order in a descriptor', () => {
  expect(hashDescriptor({bottle: {shape: 'box', metal: 'gold'}})).toBe(
    hashDescriptor({bottle: {metal: 'gold', shape: 'box'}}),
  );
});
