package fakestaff

import "context"

func (f FakeStaff) approveDisbursements(context.Context) error { return nil }
