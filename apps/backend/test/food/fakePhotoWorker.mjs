// Stands in for photoWorker.ts. The "photo" is a command; the answer names this process.
import process from 'node:process';

process.on('message', (photo) => {
  const command = photo.toString();
  if (command === 'crash') throw new Error('The decoder failed');
  if (command === 'hang') return;
  process.send({ dishes: [{ label: command, probability: 1 }], objects: [], pid: process.pid });
});
