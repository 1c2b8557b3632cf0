import {auditLayout} from '../../layoutAudit/auditLayout';
import {launchApp} from './launchApp';

window.auditLayout = auditLayout;

launchApp(JSON.parse(new URLSearchParams(location.search).get('launch')!)).then(
  handle => {
    window.preview = handle;
  },
);
