package fakestaff

import "context"

func (f FakeStaff) approvePhoneChanges(context.Context) error { return nil }
