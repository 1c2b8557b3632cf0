import {type ReactElement, useEffect, useState} from 'react';

const DESCRIPTIONS = {
  standIn: 'Invented sample map · stand-in backend',
  connecting: 'Connecting to the server',
  sample: 'Invented sample map · real server',
  imported: 'Imported map · real server',
  unavailable: 'The server does not answer',
};
type DataSource = keyof typeof DESCRIPTIONS;

async function fetchDataSource(): Promise<DataSource> {
  const response = await fetch('/api/health');
  if (!response.ok) {
    return 'unavailable';
  }
  const {isSample} = await response.json();
  return isSample ? 'sample' : 'imported';
}

export function DataSourceBadge(): ReactElement {
  const [source, setSource] = useState<DataSource>(
    HAS_SERVER ? 'connecting' : 'standIn',
  );
  useEffect(() => {
    if (HAS_SERVER) {
      fetchDataSource().then(setSource, () => setSource('unavailable'));
    }
  }, []);
  return (
    <p className="badge" data-source={source} role="status">
      {DESCRIPTIONS[source]}
    </p>
  );
}
