package fakestaff

import "context"

func (f FakeStaff) quoteHedges(context.Context) error { return nil }
