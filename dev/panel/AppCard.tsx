import { useState, type FormEvent } from 'react';
import { MINUTE_MS } from '../../src/constants';
import { Card, Select } from './controls';
import type { PhonePanelProps } from './usePanel';

export function AppCard({ panel, app }: PhonePanelProps) {
  const { controls } = app;
  const [url, setUrl] = useState('');

  async function restartApp() {
    await app.closeDatabase();
    panel.reloadApp();
  }

  async function resetApp() {
    await app.eraseDatabase();
    panel.reloadApp();
  }

  function openLink(event: FormEvent) {
    event.preventDefault();
    controls.links.deliverUrl(url.trim());
    controls.lifecycle.setState('active');
  }

  return (
    <Card title="App">
      <Select
        label="Platform"
        value={app.state.platform}
        options={{ ios: 'iOS', android: 'Android' }}
        onChange={platform => {
          controls.device.setPlatform(platform);
          return restartApp();
        }}
      />
      <div className="buttons">
        <button onClick={controls.lifecycle.enterBackground}>
          Leave the app
        </button>
        <button onClick={() => controls.lifecycle.suspendFor(6 * MINUTE_MS)}>
          Background for 6 minutes
        </button>
        <button onClick={() => panel.runTask(controls.background.runTask)}>
          Run background refresh
        </button>
        <button onClick={restartApp}>Restart app</button>
        <button className="danger" onClick={resetApp}>
          Reset app
        </button>
      </div>
      <form className="buttons" onSubmit={openLink}>
        <input
          type="text"
          aria-label="Link"
          placeholder="lanward://…"
          required
          value={url}
          onChange={event => setUrl(event.target.value)}
        />
        <button>Open link</button>
      </form>
    </Card>
  );
}
