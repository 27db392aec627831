import path from 'node:path';
import { ZipPathAllocator } from '../../output/zip';
import type { RegisterRow } from '../snapshot/register';

/** Assigns each evidence file its path in the pack. A file that supports several records has one path. */
export class EvidenceIndex {
  readonly pathsByFileKey = new Map<string, string>();
  private readonly allocator = new ZipPathAllocator();

  /** Returns the path of the row's evidence, or null if it has none that the viewer may open. */
  addEvidence({ company, worker, record }: RegisterRow): string | null {
    const { evidence, typeName, expiresOn } = record;
    if (!evidence) return null;
    const knownPath = this.pathsByFileKey.get(evidence.fileKey);
    if (knownPath) return knownPath;

    const directoryNames = ['Evidence', company.companyName, ...(worker ? [worker.name] : [])];
    const stem = expiresOn ? `${typeName} to ${expiresOn}` : typeName;
    const newPath = this.allocator.allocatePath(
      directoryNames,
      stem + path.extname(evidence.fileName),
    );
    this.pathsByFileKey.set(evidence.fileKey, newPath);
    return newPath;
  }
}
