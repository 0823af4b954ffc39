package fakestaff

import "context"

func (f FakeStaff) replyToConversations(context.Context) error { return nil }
