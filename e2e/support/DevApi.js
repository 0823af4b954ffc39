const { API_URL } = require('./environment');

const BRASILIA_OFFSET = '-03:00';

/** The development server's /dev routes. */
class DevApi {
  async sendRequest(method, path, body) {
    const response = await fetch(`${API_URL}/dev${path}`, { method, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} /dev${path} failed: status=${response.status} body=${text}`);
    }
    return JSON.parse(text);
  }

  /** @param {{balanceCents?: number, legalName?: string, kind?: string, status?: string, investorProfile?: string}} [options] */
  createCustomer(options = {}) {
    return this.sendRequest('POST', '/customers', options);
  }

  setClock(currentTime) {
    return this.sendRequest('PUT', '/clock', { currentTime: new Date(currentTime).toISOString() });
  }

  /** Sets the clock to HH:mm, Brasília time, today. */
  setTimeOfDay(time) {
    const today = new Date().toLocaleDateString('en-CA', { timeZone: 'America/Sao_Paulo' });
    return this.setClock(`${today}T${time}:00${BRASILIA_OFFSET}`);
  }

  runJobs() {
    return this.sendRequest('POST', '/jobs/run');
  }
}

module.exports = { DevApi };
