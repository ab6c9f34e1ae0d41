import { type Config, photoFolderIn } from '../config';
import {
  FILE_REMEDIES,
  type Remedies,
  UNREACHABLE,
  certificateRemedies,
  explain,
  fits,
} from '../remedies';

export type Location = Pick<Config, 's3' | 'dataDir'>;

const BUCKET_FAILING = /with (5\d\d|429)/;

const BUCKET: Remedies = [
  ...certificateRemedies(
    "Set NODE_EXTRA_CA_CERTS to the path of its CA's certificate."
  ),
  [
    UNREACHABLE,
    'It does not answer. Check S3_ENDPOINT, that the service is running, and any firewall between.',
  ],
  [BUCKET_FAILING, 'The service is failing or full. Check its status and log.'],
  [
    /RequestTimeTooSkewed/,
    "This machine's clock is wrong. Set it, and keep it set with NTP.",
  ],
  [
    /redirect|AuthorizationHeaderMalformed|with 301/,
    'It is in another region. Check S3_REGION and S3_ENDPOINT.',
  ],
  [
    /with 40[13]/,
    'The key was refused. Check S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY, and that the key may write and replace objects in S3_BUCKET.',
  ],
  [
    /with 404|InvalidBucketName/,
    'There is no such bucket. Create it, or correct S3_BUCKET and S3_ENDPOINT.',
  ],
  [
    /^ERR_SSL_/,
    'It does not speak TLS on that port. Check the scheme and port in S3_ENDPOINT.',
  ],
];

/** Whether the fault may end by itself, unlike a wrong setting. */
export const isOutage = (error: unknown) =>
  [UNREACHABLE, BUCKET_FAILING, /^(ENOSPC|EDQUOT)/].some((pattern) =>
    fits(pattern, error)
  );

/** Says why photos cannot be stored, and what to do about it. */
export const explainMediaFault = ({ s3, dataDir }: Location, error: unknown) =>
  s3
    ? explain('Cannot store photos in the bucket', error, BUCKET)
    : explain(
        `Cannot store photos in ${photoFolderIn(dataDir)}`,
        error,
        FILE_REMEDIES
      );
