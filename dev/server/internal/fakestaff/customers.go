package fakestaff

import "context"

func (f FakeStaff) reviewCustomerRequests(context.Context) error { return nil }
