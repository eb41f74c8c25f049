// Each export is a component with no props that stays mounted while an active account is signed in.

// nearby: position tracking

// join: rooms

// chat: outbox, profile sheet

// rewards

export {};
