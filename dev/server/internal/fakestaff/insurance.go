package fakestaff

import "context"

func (f FakeStaff) handleProposals(context.Context) error { return nil }
