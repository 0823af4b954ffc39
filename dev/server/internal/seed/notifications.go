package seed

func (t *timeline) addNotifications() {}
