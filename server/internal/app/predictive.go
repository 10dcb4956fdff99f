package app

func (server *Server) mountPredictiveTest() {}
