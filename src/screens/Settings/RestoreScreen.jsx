import {useState} from 'react';
import RestoreFileStep from './RestoreFileStep';
import RestorePasswordStep from './RestorePasswordStep';
import RestoreSummaryStep from './RestoreSummaryStep';

function RestoreScreen() {
  const [file, setFile] = useState(null);
  const [payload, setPayload] = useState(null);

  if (!file) {
    return <RestoreFileStep onPicked={setFile} />;
  }
  if (!payload) {
    return (
      <RestorePasswordStep
        file={file}
        onOpened={setPayload}
        onChangeFile={() => setFile(null)}
      />
    );
  }
  return <RestoreSummaryStep payload={payload} />;
}

export default RestoreScreen;
