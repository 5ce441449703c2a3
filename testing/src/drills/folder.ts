import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { chmod, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eventually } from '../eventually';
import { audit, auditJournal } from './audit';
import { withRig, type Engine, type Figures } from './rig';
import { startWorkload } from './workload';

const diskBytes = 16 * 1024 * 1024;
const refusal = '503 storage_unavailable';

/** Gives the server a small disk of its own, in namespaces of its own, and no privilege to write where it may not. */
const onSmallDisk = (dataDir: string): string[] => [
  ...['unshare', '--map-root-user', '--mount', 'sh', '-c'],
  `mkdir -p "$0" && mount -t tmpfs -o size=${diskBytes} tmpfs "$0" && exec setpriv --bounding-set=-all "$@"`,
  join(dataDir, 'files'),
];

const faults = {
  full: {
    cause: (files: string) => assert.rejects(writeFile(join(files, 'filler'), Buffer.alloc(diskBytes)), /ENOSPC/),
    mend: (files: string) => rm(join(files, 'filler')),
  },
  unwritable: { cause: (files: string) => chmod(files, 0o500), mend: (files: string) => chmod(files, 0o700) },
};

/** The documents folder fails under load. Only uploads are refused, and they resume once it is mended. */
export const breakFolder = (engine: Engine, fault: keyof typeof faults): Promise<Figures> =>
  withRig({ engine, launcher: onSmallDisk }, async (rig) => {
    const files = join(`/proc/${rig.server.pid}/root`, rig.settings.DATA_DIR, 'files');
    const student = await rig.student();
    const params = { id: (await rig.submitted(student, rig.openPeriod)).id };
    const workload = await startWorkload(rig);
    await workload.progress(5);

    await faults[fault].cause(files);
    await eventually('refused uploads', () => (workload.failures.get(refusal) ?? 0) >= 100);
    await rig.draft(await rig.student(), rig.openPeriod);
    const [document] = (await rig.staff.api.getApplication({ params })).documents;
    assert.ok((await fetch((await rig.staff.api.getDocumentLink({ params: { id: document.id } })).url)).ok);
    assert.match(rig.server.output(), /check its free space and permissions/);
    await faults[fault].mend(files);

    await workload.progress(5);
    const figures = await audit(rig.server.url, workload, refusal);
    const rows = 2 * (workload.journal.length + 1);
    return { ...figures, 'files left for the sweep': (await readdir(files)).length - rows };
  });

/** The embedded database loses its disk under load. The server ends with one line, and starts again with everything. */
export const breakEmbeddedDisk = (): Promise<Figures> =>
  withRig({ engine: 'embedded' }, async (rig) => {
    const workload = await startWorkload(rig);
    await workload.progress(3);
    execFileSync('prlimit', ['--pid', String(rig.server.pid), '--fsize=0']);
    await eventually('the last line', () => /The database stopped .* start again/.test(rig.server.output()));
    assert.equal(await rig.server.ended, 1);

    await workload.holdDuring(async () => auditJournal((await rig.serve()).url, workload.journal));
    await workload.finish();
    await auditJournal(rig.server.url, workload.journal);
    return { 'applications audited': workload.journal.length };
  });
