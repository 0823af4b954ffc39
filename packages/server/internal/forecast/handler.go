package forecast

type Handler struct{ Service *Service }
