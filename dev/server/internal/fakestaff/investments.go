package fakestaff

import "context"

func (f FakeStaff) publishPrices(context.Context) error { return nil }
