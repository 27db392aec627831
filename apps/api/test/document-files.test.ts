import {
  API_PREFIX,
  FILE_REFUSALS,
  FILE_TYPES,
  IDEMPOTENCY_HEADER,
  LIMITS,
  type Document,
  type Portal,
} from '@toeboard/contracts';
import contentDisposition from 'content-disposition';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { SETTINGS, type Settings } from '../src/settings/settings';
import {
  buildJpeg,
  buildPdf,
  buildUpload,
  createPortal,
  createProject,
  uploadDocument,
  uploadVersion,
  type FileContent,
} from './support';
import { buildCompoundFile, buildLockedPdf, buildZip } from './support/document-samples';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const project = await createProject(server);
const { admin } = project;

let portal: Portal;
beforeEach(async () => {
  portal = await createPortal(admin, { modules: ['documents', 'subcontractors'] });
});

async function countFilesOnDisk() {
  const options = { recursive: true, withFileTypes: true } as const;
  const entries = await readdir(server.environment.FILES_DIR, options);
  return entries.filter((entry) => entry.isFile()).length;
}

function createDocument() {
  return admin.post<Document>(`/portals/${portal.id}/documents`, { title: 'Plan' });
}

async function requestUpload(file: FileContent) {
  const { id } = await createDocument();
  return admin.request('POST', `/documents/${id}/versions`, buildUpload(file));
}

function listDocuments(params: Record<string, string> = {}) {
  return admin.listAll<Document>(`/portals/${portal.id}/documents?${new URLSearchParams(params)}`);
}

async function listTitles(params: Record<string, string>) {
  return (await listDocuments(params)).map(({ title }) => title);
}

async function buildPdfFile(...pageTexts: string[]): Promise<FileContent> {
  return { name: 'scan.pdf', content: await buildPdf(...pageTexts) };
}

/** Uploads `file`, and returns its document once the extraction job has run. */
async function uploadAndProcess(file: FileContent, title = 'Plan') {
  const { id } = await uploadDocument(admin, portal, { title }, file);
  await server.waitForJobs();
  return admin.get(`/documents/${id}`);
}

describe('an upload', () => {
  it('of exactly 50 MB passes', async () => {
    const content = Buffer.alloc(LIMITS.fileBytes, 'a');
    const { body } = await requestUpload({ name: 'log.csv', content });
    expect(body).toMatchObject({ version: 1, sizeBytes: 52_428_800 });
  });

  it.each([
    ['is one byte over 50 MB', 'log.csv', LIMITS.fileBytes + 1, 413, /over the 50 MB limit/],
    ['is empty', 'log.csv', 0, 400, FILE_REFUSALS.empty],
    ['is HTML renamed to .pdf', 'plan.pdf', 100, 400, FILE_REFUSALS.notAllowed],
  ])('that %s is refused and leaves no file', async (_, name, sizeBytes, status, message) => {
    const initialCount = await countFilesOnDisk();
    const content = Buffer.alloc(sizeBytes, '<html><script>alert(1)</script></html>');
    const response = await requestUpload({ name, content });
    expect(response.status).toBe(status);
    expect(response.body.message).toMatch(message);
    expect(await countFilesOnDisk()).toBe(initialCount);
  });

  it.each<[keyof typeof FILE_TYPES, () => Promise<Buffer> | Buffer]>([
    ['doc', buildCompoundFile],
    ['xls', buildCompoundFile],
    ['csv', () => Buffer.from('Société;Expires\n', 'latin1')],
    ['odt', () => buildZip({ mimetype: FILE_TYPES.odt, 'content.xml': '<a/>' })],
    ['ods', () => buildZip({ mimetype: FILE_TYPES.ods, 'content.xml': '<a/>' })],
    ['odp', () => buildZip({ mimetype: FILE_TYPES.odp, 'content.xml': '<a/>' })],
    [
      'docx',
      () => buildZip({ '[Content_Types].xml': `ContentType="${FILE_TYPES.docx}.main+xml"` }),
    ],
  ])('of a .%s file passes', async (extension, buildContent) => {
    const { body } = await requestUpload({ name: `a.${extension}`, content: await buildContent() });
    expect(body.mimeType).toBe(FILE_TYPES[extension]);
  });

  it('gets the type of its content, not of its name', async () => {
    const { body } = await requestUpload({ name: 'photo.pdf', content: await buildJpeg() });
    expect(body.mimeType).toBe('image/jpeg');
  });

  it('that is cut halfway and retried makes one version with the right checksum', async () => {
    const route = `/documents/${(await createDocument()).id}/versions`;
    const file = { name: 'log.csv', content: randomBytes(500_000).toString('hex') };
    const idempotencyHeader = { [IDEMPOTENCY_HEADER]: randomUUID() };
    const multipart = new Response(buildUpload(file));
    const body = Buffer.from(await multipart.arrayBuffer());
    const initialCount = await countFilesOnDisk();

    const firstAttempt = createRequest(server.url + API_PREFIX + route, {
      method: 'POST',
      headers: {
        ...idempotencyHeader,
        ...Object.fromEntries(multipart.headers),
        authorization: `Bearer ${admin.token}`,
        'content-length': body.length,
      },
    });
    firstAttempt.on('error', () => undefined).write(body.subarray(0, body.length / 2));
    await expect.poll(countFilesOnDisk).toBe(initialCount + 1);
    firstAttempt.destroy();
    await expect.poll(countFilesOnDisk).toBe(initialCount);
    await admin.request('POST', route, buildUpload(file), idempotencyHeader);

    const sha256 = createHash('sha256').update(file.content).digest('hex');
    const versions = await admin.listAll(route);
    expect(versions).toMatchObject([{ version: 1, sha256 }]);
    expect(String(await admin.get(`/files/${versions[0].fileKey}`))).toBe(file.content);
  });

  it('gets its own version number when others arrive at the same time', async () => {
    const document = await createDocument();
    const versions = await Promise.all([1, 2, 3].map(() => uploadVersion(admin, document)));
    expect(versions.map(({ version }) => version).sort()).toEqual([1, 2, 3]);
  });

  it('with the name of an existing file is a second document', async () => {
    await uploadDocument(admin, portal);
    await uploadDocument(admin, portal);
    expect(await listDocuments()).toMatchObject([{ currentVersion: 1 }, { currentVersion: 1 }]);
  });
});

describe('a download', () => {
  async function requestDownload(headers: Record<string, string> = {}) {
    const file = { name: 'digits.txt', content: '0123456789' };
    const { latestVersion } = await uploadDocument(admin, portal, {}, file);
    return admin.request('GET', `/files/${latestVersion.fileKey}`, undefined, headers);
  }

  it('has headers that keep a browser from running or caching it', async () => {
    expect(Object.fromEntries((await requestDownload()).headers)).toMatchObject({
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  it.each([
    ['bytes=2-4', 'bytes 2-4/10', '234'],
    ['bytes=7-', 'bytes 7-9/10', '789'],
    ['bytes=-2', 'bytes 8-9/10', '89'],
  ])('serves the range %s', async (range, contentRange, content) => {
    const { status, headers, body } = await requestDownload({ range });
    expect([status, headers.get('content-range'), String(body)]).toEqual([
      206,
      contentRange,
      content,
    ]);
  });

  it('refuses a range past the end', async () => {
    expect((await requestDownload({ range: 'bytes=10-' })).status).toBe(416);
  });
});

describe('a file name in several scripts', () => {
  it('survives list, search and download', async () => {
    const name = 'Sécurité 安全 План #2 (50%).pdf';
    const file = { name, content: await buildPdf('Plan') };
    const { latestVersion } = await uploadDocument(admin, portal, { title: 'A' }, file);

    for (const q of ['', name, 'SECURITE', '安全', 'план', '#2 (50%)']) {
      expect(await listDocuments({ q }), q).toMatchObject([{ latestVersion: { fileName: name } }]);
    }
    const { headers } = await admin.request('GET', `/files/${latestVersion.fileKey}`);
    const disposition = contentDisposition.parse(headers.get('content-disposition') ?? '');
    expect(disposition.parameters.filename).toBe(name);
  });
});

describe('the list', () => {
  it('filters by folder', async () => {
    await uploadDocument(admin, portal, { title: 'A', folder: 'Lifting' });
    await uploadDocument(admin, portal, { title: 'B', folder: 'Permits' });
    expect(await listTitles({ folder: 'Lifting' })).toEqual(['A']);
  });

  it('filters by subcontractor', async () => {
    const route = `/portals/${portal.id}/subcontractors`;
    const { id: subcontractorId } = await admin.post(route, { companyName: 'Apex Scaffold' });
    await uploadDocument(admin, portal, { title: 'A', subcontractorId });
    await uploadDocument(admin, portal, { title: 'B' });
    expect(await listTitles({ subcontractorId })).toEqual(['A']);
  });

  it('counts the documents of each folder', async () => {
    for (const folder of ['Permits', 'Lifting', 'Permits', '']) {
      await uploadDocument(admin, portal, { folder });
    }
    expect(await admin.listAll(`/portals/${portal.id}/document-folders?limit=1`)).toEqual([
      { name: 'Lifting', documentCount: 1 },
      { name: 'Permits', documentCount: 2 },
    ]);
  });
});

describe('search', () => {
  it.each([
    ['part of the title', 'RANE li'],
    ['words in another order', 'plan crane'],
    ['a tag without its accent', 'elingu'],
    ['the file name', 'rev-c'],
  ])('matches %s', async (_, q) => {
    const file = { name: 'bay-4-rev-c.txt', content: 'Notes' };
    await uploadDocument(admin, portal, { title: 'Crane Lift Plan', tags: ['Élingues'] }, file);
    await uploadDocument(admin, portal, { title: 'Noise Survey' });
    expect(await listTitles({ q })).toEqual(['Crane Lift Plan']);
  });

  it.each(['%', '_', '\\', "'", ':*', '&'])('treats %s as a plain character', async (q) => {
    await uploadDocument(admin, portal, { title: `a${q}b` });
    await uploadDocument(admin, portal, { title: 'axb' });
    expect(await listTitles({ q })).toEqual([`a${q}b`]);
  });

  it('follows a rename', async () => {
    const { id } = await uploadDocument(admin, portal, { title: 'Draft' });
    await admin.patch(`/documents/${id}`, { title: 'Issued' });
    expect(await listTitles({ q: 'draft' })).toEqual([]);
    expect(await listTitles({ q: 'issued notes.txt' })).toEqual(['Issued']);
  });

  it('finds words inside a PDF, with their page and a snippet', async () => {
    const pageText = 'Controls\nKeep every person well outside the périmètre during the lift.';
    await uploadAndProcess(await buildPdfFile('Cover', pageText));
    const snippet = '…person well outside the périmètre during the lift.';
    expect(await listDocuments({ q: 'PERIMET lift' })).toMatchObject([
      { contentMatch: { pageNumber: 2, snippet } },
    ]);
  });

  it('ranks matches inside PDFs after matches by name, across pages', async () => {
    await uploadDocument(admin, portal, { title: 'Outrigger checks' });
    await uploadAndProcess(await buildPdfFile('Outrigger mats'), 'Outrigger loads');
    await uploadAndProcess(await buildPdfFile('Extend each outrigger'), 'Lift plan');
    await uploadAndProcess(await buildPdfFile('One outrigger sank'), 'Incident');
    expect(await listTitles({ q: 'outrigger', limit: '1' })).toEqual([
      'Outrigger loads',
      'Outrigger checks',
      'Incident',
      'Lift plan',
    ]);
  });

  it('finds a word that is on more pages than the index lookup returns', async () => {
    for (const title of ['Older', 'Newer']) {
      const { id } = await uploadDocument(admin, portal, { title });
      await server.runQuery(
        `INSERT INTO document_pages (portal_id, doc_id, page_number, text, words)
         SELECT $1, $2, generate_series(1, 1000), 'Harness', 'harness'`,
        [portal.id, id],
      );
    }
    await uploadDocument(admin, portal, { title: 'Unrelated' });
    expect(await listTitles({ q: 'harness' })).toEqual(['Newer', 'Older']);
  });

  it('finds a word in a document that many newer ones follow', async () => {
    const { id } = await uploadAndProcess(await buildPdfFile('Lanyard'), 'Oldest');
    await server.runQuery(
      `INSERT INTO documents
         (org_id, portal_id, folder, title, tags, audience, current_version, search_text, updated_at)
       SELECT org_id, portal_id, '', 'Newer', tags, audience, 1, 'newer', updated_at + interval '1 hour'
       FROM documents, generate_series(1, 200) WHERE id = $1`,
      [id],
    );
    expect(await listTitles({ q: 'lanyard' })).toEqual(['Oldest']);
  });

  it('looks only inside the current version', async () => {
    const document = await uploadAndProcess(await buildPdfFile('Tower crane'));
    await uploadVersion(admin, document, await buildPdfFile('Mobile crane'));
    await server.waitForJobs();
    expect(await listTitles({ q: 'tower' })).toEqual([]);
    expect(await listTitles({ q: 'mobile' })).toEqual(['Plan']);
  });
});

describe('extraction', () => {
  it.each([
    ['a PDF', () => buildPdf('Plan')],
    ['a photo', () => buildJpeg()],
  ])('renders a thumbnail of %s', async (_, buildContent) => {
    const { latestVersion } = await uploadAndProcess({ name: 'a', content: await buildContent() });
    const thumbnail = sharp(await admin.get<Buffer>(`/files/${latestVersion.thumbnailKey}`));
    expect(await thumbnail.metadata()).toMatchObject({ format: 'jpeg', width: 144, height: 144 });
  });

  it("keeps a hidden document's text and thumbnail from a guest", async () => {
    const file = await buildPdfFile('Disciplinary hearing');
    const { id } = await uploadDocument(admin, project.portal, { audience: 'internal' }, file);
    await server.waitForJobs();
    const searchRoute = `/portals/${project.portal.id}/documents?q=disciplinary`;
    expect(await admin.listAll(searchRoute)).toHaveLength(1);
    expect(await project.client.listAll(searchRoute)).toEqual([]);
    const { thumbnailKey } = (await admin.get(`/documents/${id}`)).latestVersion;
    expect((await project.client.request('GET', `/files/${thumbnailKey}`)).status).toBe(404);
  });

  it.each([
    ['damaged', async () => (await buildPdf('Plan')).subarray(0, 200)],
    ['locked', () => buildLockedPdf('Plan')],
  ])('leaves a %s PDF downloadable', async (_, buildContent) => {
    const content = await buildContent();
    const { latestVersion } = await uploadAndProcess({ name: 'plan.pdf', content });
    expect(latestVersion.thumbnailKey).toBeNull();
    expect(await admin.get(`/files/${latestVersion.fileKey}`)).toEqual(content);
  });

  it('gives up at the time limit, and processes the next file', async () => {
    const settings = server.app.get<Settings>(SETTINGS);
    const originalSettings = { ...settings };
    const restoreSettings = () => void Object.assign(settings, originalSettings);
    onTestFinished(restoreSettings);

    settings.EXTRACTION_TIMEOUT_MS = 1;
    const skipped = await uploadAndProcess(await buildPdfFile('First'));
    restoreSettings();
    const processed = await uploadAndProcess(await buildPdfFile('Second'));
    expect(skipped.latestVersion.thumbnailKey).toBeNull();
    expect(processed.latestVersion.thumbnailKey).not.toBeNull();
  });
});

describe('the purge', () => {
  it("deletes every version's file and thumbnail from the disk", async () => {
    const initialCount = await countFilesOnDisk();
    const document = await uploadAndProcess(await buildPdfFile('Plan'));
    await uploadVersion(admin, document);
    await admin.delete(`/documents/${document.id}`);
    expect(await countFilesOnDisk()).toBe(initialCount + 3);

    server.clock.advanceTime({ days: 31 });
    await server.runPeriodicJobs();
    expect(await countFilesOnDisk()).toBe(initialCount);
  });
});
